import { render, waitFor } from '@testing-library/react-native';
import { useForm } from 'react-hook-form';
import { Keyboard } from 'react-native';
import FormSheet from '../../src/components/form/FormSheet';
import SwitchField from '../../src/components/form/SwitchField';
import { createAppWrapper } from '../fixtures/createAppWrapper';
import { findControl, pressControls } from '../fixtures/interactions';

function SharingSheet({ onSubmit }) {
  const form = useForm({ defaultValues: { isShared: false } });
  return (
    <FormSheet
      title="Reply"
      submitLabel="Send"
      form={form}
      onSubmit={onSubmit}
      onClose={() => {}}
    >
      <SwitchField control={form.control} name="isShared" label="Share" />
    </FormSheet>
  );
}

async function submitSheet(sendRequest) {
  const onSubmit = jest.fn(sendRequest);
  const { wrapper } = createAppWrapper();
  render(<SharingSheet onSubmit={onSubmit} />, { wrapper });
  await pressControls('Send');
  await waitFor(() => expect(onSubmit).toHaveBeenCalled());
}

test('a field ignores a press during a submission', async () => {
  await submitSheet(() => new Promise(() => {}));

  await pressControls('Share');

  expect(await findControl('Share')).not.toBeChecked();
});

test('a submission dismisses the keyboard', async () => {
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss').mockClear();

  await submitSheet(() => new Promise(() => {}));

  expect(dismissKeyboard).toHaveBeenCalled();
});

test('a field accepts a press after a failed submission', async () => {
  await submitSheet(() => Promise.reject(new Error('status=500')));
  await findControl('Send', { disabled: false });

  await pressControls('Share');

  expect(await findControl('Share')).toBeChecked();
});
