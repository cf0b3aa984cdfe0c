import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { ScrollView, TextInput } from 'react-native';
import ScrollContent from '../../src/components/layout/ScrollContent';
import { spacing } from '../../src/theme/metrics';
import { setFontScale } from '../fixtures/fontScale';

const FIELD_TOP = 400;
const FIELD_HEIGHT = 120;

let scrollView;

function resizeViewport(height) {
  fireEvent(scrollView, 'layout', { nativeEvent: { layout: { height } } });
}

beforeEach(() => {
  setFontScale(1);
  render(
    <ScrollContent>
      <TextInput aria-label="Description" />
    </ScrollContent>,
  );
  scrollView = screen.UNSAFE_getByType(ScrollView);
  scrollView.instance.scrollTo.mockClear();
  fireEvent(screen.getByLabelText('Description'), 'focus', {
    stopPropagation: jest.fn(),
    target: {
      measureLayout: (_ancestor, onLayout) =>
        onLayout(0, FIELD_TOP, 300, FIELD_HEIGHT),
    },
  });
});

test('scrolls to the focused field when the viewport shrinks over it', () => {
  resizeViewport(300);

  expect(scrollView.instance.scrollTo).toHaveBeenCalledWith({
    y: FIELD_TOP + FIELD_HEIGHT + spacing.section - 300,
    animated: false,
  });
});

test('doubles the margin below the focused field with fontScale=2', () => {
  act(() => setFontScale(2));

  resizeViewport(300);

  expect(scrollView.instance.scrollTo).toHaveBeenCalledWith({
    y: FIELD_TOP + FIELD_HEIGHT + 2 * spacing.section - 300,
    animated: false,
  });
});

test('does not scroll when the focused field is still visible', () => {
  fireEvent.scroll(scrollView, { nativeEvent: { contentOffset: { y: 350 } } });

  resizeViewport(300);

  expect(scrollView.instance.scrollTo).not.toHaveBeenCalled();
});

test('does not scroll after the field loses focus', () => {
  fireEvent(screen.getByLabelText('Description'), 'blur');

  resizeViewport(300);

  expect(scrollView.instance.scrollTo).not.toHaveBeenCalled();
});
