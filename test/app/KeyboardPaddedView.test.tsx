import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';
import KeyboardPaddedView from '../../src/components/layout/KeyboardPaddedView';

function emitKeyboardEvents(change) {
  act(() =>
    ['Will', 'Did'].forEach(phase =>
      DeviceEventEmitter.emit(`keyboard${phase}${change}`, {
        endCoordinates: { screenY: 500 },
      }),
    ),
  );
}

function renderView() {
  render(<KeyboardPaddedView testID="view" />);
  const view = screen.getByTestId('view');
  fireEvent(view, 'layout', { nativeEvent: { layout: { height: 800 } } });
  return view;
}

afterEach(() => emitKeyboardEvents('Hide'));

test('pads the part that the keyboard covers', () => {
  const view = renderView();

  emitKeyboardEvents('Show');

  expect(view).toHaveStyle({ paddingBottom: 300 });
});

test('pads for a keyboard that was open before it mounted', () => {
  emitKeyboardEvents('Show');

  expect(renderView()).toHaveStyle({ paddingBottom: 300 });
});

test('removes all padding when the keyboard closes', () => {
  const view = renderView();
  emitKeyboardEvents('Show');

  emitKeyboardEvents('Hide');

  expect(view).toHaveStyle({ paddingBottom: 0 });
});
