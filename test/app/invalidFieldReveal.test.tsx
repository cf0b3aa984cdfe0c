import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { useForm } from 'react-hook-form';
import { I18nextProvider } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import ChoiceField from '../../src/components/form/ChoiceField';
import DateField from '../../src/components/form/DateField';
import SelectField from '../../src/components/form/SelectField';
import TimeField from '../../src/components/form/TimeField';
import WeekdaysField from '../../src/components/form/WeekdaysField';
import ScrollContent from '../../src/components/layout/ScrollContent';
import { createI18n } from '../../src/i18n/createI18n';
import { spacing } from '../../src/theme/metrics';
import { setFontScale } from '../fixtures/fontScale';

const FIELD_TOP = 900;
const FIELD_HEIGHT = 100;
const VIEWPORT_HEIGHT = 500;

let form;
let scrollView;

function InvalidForm({ Field, value }) {
  form = useForm({
    defaultValues: { field: value },
    resolver: () => ({
      values: {},
      errors: { field: { type: 'custom', message: 'Invalid' } },
    }),
  });
  return (
    <ScrollContent>
      <Field control={form.control} name="field" label="Field" options={[]} />
    </ScrollContent>
  );
}

function resizeViewport(height) {
  fireEvent(scrollView, 'layout', { nativeEvent: { layout: { height } } });
}

function renderForm({
  Field = DateField,
  value = null,
  scrollOffset = 0,
} = {}) {
  render(
    <I18nextProvider i18n={createI18n('en')}>
      <InvalidForm Field={Field} value={value} />
    </I18nextProvider>,
  );
  scrollView = screen.UNSAFE_getByType(ScrollView);
  resizeViewport(VIEWPORT_HEIGHT);
  fireEvent.scroll(scrollView, {
    nativeEvent: { contentOffset: { y: scrollOffset } },
  });
  scrollView.instance.scrollTo.mockClear();
  // React Native's Jest preset gives every view the same `measureLayout` mock.
  screen
    .UNSAFE_getAllByType(View)[0]
    .instance.measureLayout.mockImplementation((_ancestor, onLayout) =>
      onLayout(0, FIELD_TOP, 300, FIELD_HEIGHT),
    );
}

async function submitForm() {
  await act(form.handleSubmit(jest.fn()));
  act(() => jest.runOnlyPendingTimers());
}

beforeAll(() => setFontScale(1));
beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test.each([
  ['date', DateField, null],
  ['time', TimeField, '08:00'],
  ['select', SelectField, null],
  ['choice', ChoiceField, null],
  ['weekdays', WeekdaysField, []],
])(
  'a submission scrolls down to an invalid %s field',
  async (_kind, Field, value) => {
    renderForm({ Field, value });

    await submitForm();

    expect(scrollView.instance.scrollTo).toHaveBeenLastCalledWith({
      y: FIELD_TOP + FIELD_HEIGHT + spacing.section - VIEWPORT_HEIGHT,
      animated: false,
    });
  },
);

test('a submission scrolls up to an invalid field', async () => {
  renderForm({ scrollOffset: 2000 });

  await submitForm();

  expect(scrollView.instance.scrollTo).toHaveBeenLastCalledWith({
    y: FIELD_TOP - spacing.lg,
    animated: false,
  });
});

test('a submission does not scroll to a visible field', async () => {
  renderForm({ scrollOffset: 700 });

  await submitForm();

  expect(scrollView.instance.scrollTo).not.toHaveBeenCalled();
});

test('a resize after a touch does not return to the invalid field', async () => {
  renderForm({ scrollOffset: 700 });
  await submitForm();
  fireEvent(screen.getByText('Field'), 'touchStart');

  resizeViewport(200);

  expect(scrollView.instance.scrollTo).not.toHaveBeenCalled();
});
