import { NavigationContext } from '@react-navigation/native';
import { act, render, screen } from '@testing-library/react-native';
import { EventEmitter } from 'node:events';
import { Text } from 'react-native';
import {
  MODAL_DISMISSAL_MS,
  waitForModalDismissal,
} from '../../src/platform/native/modalPresentation';
import Modal from '../../src/platform/native/views/Modal';

function NamedModal({ name, children }) {
  return (
    <Modal onRequestClose={jest.fn()}>
      <Text>{name}</Text>
      {children}
    </Modal>
  );
}

function SiblingModals({ names }) {
  return names.map(name => <NamedModal key={name} name={name} />);
}

function listPresentedNames() {
  return screen.queryAllByText(/./).map(text => text.props.children);
}

function advanceTime(durationMs) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

beforeEach(() => {
  jest.useFakeTimers();
});

afterEach(() => {
  jest.runOnlyPendingTimers();
  jest.useRealTimers();
});

test('presents the only modal at once', () => {
  render(<SiblingModals names={['sheet']} />);

  expect(listPresentedNames()).toEqual(['sheet']);
});

test('presents a nested modal over its parent', () => {
  render(<NamedModal name="sheet" />);

  screen.rerender(
    <NamedModal name="sheet">
      <NamedModal name="picker" />
    </NamedModal>,
  );

  expect(listPresentedNames()).toEqual(['sheet', 'picker']);
});

test('does not present a modal while its sibling is open', async () => {
  render(<SiblingModals names={['sheet', 'result']} />);

  await advanceTime(10 * MODAL_DISMISSAL_MS);

  expect(listPresentedNames()).toEqual(['sheet']);
});

describe.each([
  ['before', [['sheet', 'result'], ['result']]],
  ['when', [['result']]],
  ['just after', [[], ['result']]],
])('a modal that mounts %s its sibling unmounts', (_timing, renders) => {
  beforeEach(() => {
    render(<SiblingModals names={['sheet']} />);
    renders.forEach(names => screen.rerender(<SiblingModals names={names} />));
  });

  test('is not presented during the dismissal', () => {
    expect(listPresentedNames()).toEqual([]);
  });

  test('is presented after the dismissal', async () => {
    await advanceTime(MODAL_DISMISSAL_MS);

    expect(listPresentedNames()).toEqual(['result']);
  });
});

test('a modal that unmounts while it waits blocks no later one', async () => {
  render(<SiblingModals names={['sheet', 'abandoned', 'result']} />);

  screen.rerender(<SiblingModals names={['result']} />);
  await advanceTime(MODAL_DISMISSAL_MS);

  expect(listPresentedNames()).toEqual(['result']);
});

describe('the modal of a covered screen', () => {
  /** Returns a function that focuses the screen. */
  function renderCoveredModal(siblingNames) {
    const events = new EventEmitter();
    const navigation = {
      isFocused: jest.fn(() => false),
      addListener(eventName, listener) {
        events.on(eventName, listener);
        return () => events.off(eventName, listener);
      },
    };
    render(
      <>
        <NavigationContext value={navigation}>
          <NamedModal name="result" />
        </NavigationContext>
        <SiblingModals names={siblingNames} />
      </>,
    );
    return () => {
      navigation.isFocused.mockReturnValue(true);
      events.emit('focus');
    };
  }

  test('blocks no other modal', () => {
    renderCoveredModal(['sheet']);

    expect(listPresentedNames()).toEqual(['sheet']);
  });

  test('is presented when the screen is focused', () => {
    const focusScreen = renderCoveredModal([]);

    act(focusScreen);

    expect(listPresentedNames()).toEqual(['result']);
  });
});

describe('waitForModalDismissal', () => {
  test('resolves without a timer when no modal is open', async () => {
    render(<SiblingModals names={[]} />);

    await expect(waitForModalDismissal()).resolves.toBeUndefined();
  });

  describe('called before a modal unmounts', () => {
    const openPicker = jest.fn();

    beforeEach(async () => {
      openPicker.mockClear();
      render(<SiblingModals names={['sheet']} />);
      waitForModalDismissal().then(openPicker);
      screen.rerender(<SiblingModals names={[]} />);
      await advanceTime(MODAL_DISMISSAL_MS);
    });

    test('is pending when the dismissal ends', () => {
      expect(openPicker).not.toHaveBeenCalled();
    });

    test('resolves after the dismissal', async () => {
      await advanceTime(MODAL_DISMISSAL_MS);

      expect(openPicker).toHaveBeenCalled();
    });
  });
});
