import { createSettingsFormSchema } from '../../src/screens/admin/settings/settingsFormSchema';

test('reports a missing serviceArea while other fields are missing too', () => {
  const { error } = createSettingsFormSchema(null).safeParse({
    serviceArea: '',
  });

  expect(error.issues).toContainEqual(
    expect.objectContaining({
      path: ['serviceArea'],
      params: { reason: 'boundary-required' },
    }),
  );
});
