import { render, renderHook, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import AdaptiveRow from '../../src/components/AdaptiveRow';
import AppText from '../../src/components/AppText';
import FontScaleLimit from '../../src/components/FontScaleLimit';
import UserText from '../../src/components/UserText';
import { useIsLargeText } from '../../src/hooks/useIsLargeText';

jest.mock('../../src/i18n/useLocale', () => ({
  useLocale: () => ({ direction: 'ltr' }),
}));

function setWindow(width, fontScale) {
  Dimensions.set({ window: { width, height: 568, scale: 2, fontScale } });
}

test.each([
  [320, 1, false],
  [320, 1.3, true],
  [390, 1.3, false],
  [390, 2, true],
])(
  'with width=%d and fontScale=%d, useIsLargeText returns %s',
  (width, fontScale, expected) => {
    setWindow(width, fontScale);

    const { result } = renderHook(useIsLargeText);

    expect(result.current).toBe(expected);
  },
);

test('an AdaptiveRow is a row with normal text', () => {
  setWindow(320, 1);

  render(<AdaptiveRow testID="row" />);

  expect(screen.getByTestId('row')).toHaveStyle({ flexDirection: 'row' });
});

test('an AdaptiveRow is a column with large text', () => {
  setWindow(320, 2);

  render(<AdaptiveRow testID="row" />);

  expect(screen.getByTestId('row')).not.toHaveStyle({ flexDirection: 'row' });
});

test('body text scales to 200%', () => {
  render(<AppText>Pothole</AppText>);

  expect(screen.getByText('Pothole')).toHaveProp('maxFontSizeMultiplier', 2);
});

test('text inside a FontScaleLimit scales to 140%', () => {
  render(<AppText>Pothole</AppText>, { wrapper: FontScaleLimit });

  expect(screen.getByText('Pothole')).toHaveProp('maxFontSizeMultiplier', 1.4);
});

test.each([
  [0.85, 2],
  [1.5, 3],
  [3, 4],
])(
  'with fontScale=%d, a UserText with numberOfLines=2 shows %d lines',
  (fontScale, expectedLineCount) => {
    setWindow(320, fontScale);

    render(<UserText numberOfLines={2}>Pothole</UserText>);

    expect(screen.getByText('Pothole')).toHaveProp(
      'numberOfLines',
      expectedLineCount,
    );
  },
);
