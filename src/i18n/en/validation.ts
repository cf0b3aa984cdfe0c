export const validation = {
  required: 'This is required',
  letterOrDigitRequired: 'Include at least one letter or digit',
  invalid: 'This is not valid',
  minLength_one: 'Enter at least {{count}} character',
  minLength_other: 'Enter at least {{count}} characters',
  maxLength_one: 'Use at most {{count}} character',
  maxLength_other: 'Use at most {{count}} characters',
  numberFormat: { integer: 'Enter a whole number', decimal: 'Enter a number' },
  minValue: 'Enter {{minimum}} or more',
  maxValue: 'Enter {{maximum}} or less',
  restrictedTitle: 'Not available right now',
  checkFields: 'Check the fields marked in red',
};
