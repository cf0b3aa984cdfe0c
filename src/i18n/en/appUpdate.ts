export const appUpdate = {
  title: 'Update Jiwar',
  explanation:
    'This version is no longer supported. Update it from the app store to continue.',
  savedDrafts_one:
    'Your draft is saved on this phone. To keep it, update without deleting the app.',
  savedDrafts_other:
    'Your {{count}} drafts are saved on this phone. To keep them, update without deleting the app.',
  versions: 'Your version: {{version}} · Required: {{minimumAppVersion}}',
  openStore: 'Update now',
  adminSignIn: 'Administrator sign-in',
  continueAsAdmin: 'Continue as administrator',
  settingsHeading: 'App updates',
  minimumVersion: 'Minimum app version (optional)',
  minimumVersionHint:
    'Older apps stop working until they are updated, so set it only when every store offers that version. Yours is {{version}}.',
  androidStoreUrl: 'Store link for Android',
  iosStoreUrl: 'Store link for iPhone',
  refusals: {
    'invalid-app-version': 'Enter a version number, such as 1.2.0',
    'app-version-too-new':
      'This is newer than your own app. Update your app first.',
    'invalid-store-url': "Paste the https link of the app's page in the store",
    'store-url-required': 'Add a store link, so that people can update',
  },
};
