export const auth = {
  greeting: 'Welcome to',
  tagline: 'Your complaints, appointments and local news in one place.',
  signIn: 'Sign in',
  continueAsGuest: 'Continue as guest',
  phone: 'Mobile number',
  phoneExplanation: 'We will text you a code to confirm your number.',
  phoneHint:
    'For a number from another country, start with + and the country code.',
  internationalPhoneHint: 'Start with + and the country code.',
  sendCode: 'Send code',
  haveCode: 'I already have a code',
  code: 'Verification code',
  codeTitle: 'Enter the code',
  codeExplanation: 'We sent a 6-digit code, valid for 5 minutes, to',
  verify: 'Verify',
  resend: 'Send a new code',
  resendIn: 'Send a new code in {{duration}}',
  newCodeRequired:
    'This code has expired or was tried too many times. You need a new code.',
  displayName: 'Name',
  displayNameTitle: 'Your name',
  displayNameExplanation:
    'The department that handles your request sees it, and so do people you message. It is never shown publicly.',
  promptTitle: 'Sign in to continue',
  promptMessage:
    'All you need is your mobile number. You will then continue from here.',
  refusals: {
    'invalid-phone': 'Enter a valid mobile number',
    'invalid-code': 'The code is incorrect or has expired',
    'sms-unavailable':
      'Sign-in is unavailable because text messages cannot be sent. Try again later.',
  },
  guestTitle: 'You are not signed in',
};
