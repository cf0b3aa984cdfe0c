import { act, renderHook } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';
import * as z from 'zod';
import {
  EDIT_CONFLICT_ERROR_TYPE,
  useEditForm,
} from '../../src/hooks/useEditForm';
import { createI18n } from '../../src/i18n/createI18n';

const schema = z.object({ name: z.string(), note: z.string() });
const i18n = createI18n('en');

let hook;

function loadDocument(document) {
  hook.rerender(document);
  act(() => hook.result.current.conflict.resolveConflict());
}

beforeEach(() => {
  hook = renderHook(
    document =>
      useEditForm(schema, document, ({ name, note }) => ({ name, note })),
    {
      initialProps: { revision: 1, name: 'Base', note: '' },
      wrapper: ({ children }) => (
        <I18nextProvider i18n={i18n}>{children}</I18nextProvider>
      ),
    },
  );
  act(() => hook.result.current.form.setValue('name', 'Local'));
});

test('values that arrive after their loaded revision are another conflict', () => {
  loadDocument({ revision: 2, name: 'Base', note: '' });

  hook.rerender({ revision: 2, name: 'Remote', note: '' });

  expect(hook.result.current.conflict).toMatchObject({ cause: 'changed' });
});

test('a conflicting field stays marked after a change of another field is loaded', () => {
  loadDocument({ revision: 2, name: 'Remote', note: '' });

  loadDocument({ revision: 3, name: 'Remote', note: 'Added' });

  expect(hook.result.current.form.getFieldState('name').error).toMatchObject({
    type: EDIT_CONFLICT_ERROR_TYPE,
  });
});
