import { render } from '@testing-library/react-native';
import ServerActionDialog from '../../src/components/dialogs/ServerActionDialog';
import ListRow from '../../src/components/ListRow';
import { createAppWrapper } from '../fixtures/createAppWrapper';
import {
  findControl,
  pressControls,
  pressWithoutAwaiting,
} from '../fixtures/interactions';

async function confirmDialog(sendRequest) {
  const onOptionPress = jest.fn();
  render(
    <ServerActionDialog
      title="Delete the account?"
      confirmLabel="Delete"
      onConfirm={sendRequest}
      onClose={() => {}}
    >
      <ListRow role="checkbox" title="Make private" onPress={onOptionPress} />
    </ServerActionDialog>,
    { wrapper: createAppWrapper().wrapper },
  );
  await pressWithoutAwaiting('Delete');
  return { onOptionPress };
}

test('an option ignores a press during the request', async () => {
  const { onOptionPress } = await confirmDialog(() => new Promise(() => {}));

  await pressControls('Make private');

  expect(onOptionPress).not.toHaveBeenCalled();
});

test('an option accepts a press after a failed request', async () => {
  const { onOptionPress } = await confirmDialog(() =>
    Promise.reject(new Error('status=500')),
  );
  await findControl('Delete', { disabled: false });

  await pressControls('Make private');

  expect(onOptionPress).toHaveBeenCalled();
});
