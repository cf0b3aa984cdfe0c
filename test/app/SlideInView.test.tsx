import { render, screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo, Animated, Dimensions } from 'react-native';
import SlideInView from '../../src/components/dialogs/SlideInView';

const timingSpy = jest.spyOn(Animated, 'timing');

beforeEach(() => {
  timingSpy.mockReset().mockReturnValue({ start: jest.fn() });
});

test('starts below the window', () => {
  render(<SlideInView testID="sheet" />);

  expect(screen.getByTestId('sheet')).toHaveStyle({
    transform: [{ translateY: Dimensions.get('window').height }],
  });
});

test.each([
  [false, 250],
  [true, 0],
])(
  'with reduced motion=%s, reaches its position in %d ms',
  async (isMotionReduced, duration) => {
    AccessibilityInfo.isReduceMotionEnabled.mockResolvedValue(isMotionReduced);

    render(<SlideInView />);

    await waitFor(() =>
      expect(timingSpy.mock.lastCall[1]).toMatchObject({
        toValue: 0,
        duration,
      }),
    );
  },
);
