import {
  createNavigationContainerRef,
  NavigationContainer,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';
import { AccessibilityInfo, View } from 'react-native';
import { createFakeDependencies } from '../../dev/fakes/createFakeDependencies';
import FlashMessage from '../../src/components/feedback/FlashMessage';
import FlashMessageInset from '../../src/components/feedback/FlashMessageInset';
import { createI18n } from '../../src/i18n/createI18n';
import { DependenciesContext } from '../../src/platform/DependenciesContext';
import { createFlashMessageStore } from '../../src/stores/flashMessageStore';
import { StoresContext } from '../../src/stores/StoresContext';
import { spacing } from '../../src/theme/metrics';

const DURATION_MS = 3000;
const FOOTER_HEIGHT = 80;
const Stack = createNativeStackNavigator();
const navigationContainerRef = createNavigationContainerRef();

function ScreenWithFooter() {
  return <FlashMessageInset testID="footer" />;
}

function renderMessages(...texts) {
  const flashMessageStore = createFlashMessageStore();
  render(
    <DependenciesContext value={createFakeDependencies({ firebase: {} })}>
      <StoresContext value={{ flashMessageStore }}>
        <NavigationContainer ref={navigationContainerRef}>
          <Stack.Navigator>
            <Stack.Screen name="Form" component={ScreenWithFooter} />
            <Stack.Screen name="Detail" component={View} />
          </Stack.Navigator>
        </NavigationContainer>
        <I18nextProvider i18n={createI18n('en')}>
          <FlashMessage />
        </I18nextProvider>
      </StoresContext>
    </DependenciesContext>,
  );
  fireEvent(screen.getByTestId('footer'), 'layout', {
    nativeEvent: { layout: { height: FOOTER_HEIGHT } },
  });
  const showMessage = text =>
    act(() => flashMessageStore.getState().showMessage('info', text));
  texts.forEach(showMessage);
  return showMessage;
}

function advanceTime(durationMs) {
  act(() => jest.advanceTimersByTime(durationMs));
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('a second message does not shorten the first', () => {
  renderMessages('Saved', 'Sent');

  advanceTime(DURATION_MS - 1);

  expect(screen.getByRole('alert')).toHaveAccessibleName('Saved');
});

test('a queued message is shown and announced when the first expires', () => {
  const showMessage = renderMessages('Saved');
  advanceTime(DURATION_MS - 1);
  showMessage('Sent');

  advanceTime(1);

  expect(screen.getByRole('alert')).toHaveAccessibleName('Sent');
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
    'Sent',
  );
});

test('a press dismisses only the visible message', () => {
  renderMessages('Saved', 'Sent');

  fireEvent.press(screen.getByRole('alert'));

  expect(screen.getByRole('alert')).toHaveAccessibleName('Sent');
});

test('a repeated message is shown once', () => {
  renderMessages('Saved', 'Saved');

  advanceTime(DURATION_MS);

  expect(screen.queryByRole('alert')).toBeNull();
});

test("a message is above the focused screen's footer", () => {
  renderMessages('Saved');

  expect(screen.getByRole('alert')).toHaveStyle({
    marginBottom: FOOTER_HEIGHT + spacing.md,
  });
});

test('the footer of a covered screen does not move a message', () => {
  renderMessages('Saved');

  act(() => navigationContainerRef.navigate('Detail'));

  expect(screen.getByRole('alert')).toHaveStyle({ marginBottom: spacing.md });
});
