import { screen } from '@testing-library/react-native';
import {
  fillFields,
  findField,
  pressControls,
} from '../../fixtures/interactions';
import { setUpTestApp } from '../../fixtures/testApp';

const { server, launchApp } = setUpTestApp();

async function saveAndReadCategory() {
  await pressControls('Save');
  await screen.findByText('Saved');
  return server.readDocument('categories/roads-sign');
}

beforeEach(async () => {
  await launchApp('admin');
  await pressControls('Categories');
  await fillFields({ Search: 'signs' });
  await pressControls('Signs and markings');
});

test('keywords and phrases are saved as lists', async () => {
  await fillFields({
    'Search keywords': 'لوحة، لافتة ,stop sign;\nzebra,',
    'Phrases in English': 'It is bent, and faded.\r\n\r\nIt is missing.',
  });
  await pressControls('Common problem', 'Receives “Not sure”');

  expect(await saveAndReadCategory()).toMatchObject({
    keywords: ['لوحة', 'لافتة', 'stop sign', 'zebra'],
    phrasesEn: ['It is bent, and faded.', 'It is missing.'],
    isCommon: true,
    isFallback: true,
  });
});

test('an urgent category is saved with its target, safety texts and hotline', async () => {
  await pressControls('Urgent');
  await fillFields({
    'Target in hours': '٣',
    'Safety text in Arabic': 'يرجى تخفيف السرعة.',
    'Safety text in English': 'Slow down.',
    'Hotline (optional)': '800 123',
  });

  expect(await saveAndReadCategory()).toMatchObject({
    isUrgent: true,
    targetHours: 3,
    safetyTextEn: 'Slow down.',
    hotline: '800123',
  });
});

test('an urgent category without a target or safety text gets errors at those fields', async () => {
  await pressControls('Urgent', 'Save');

  expect(await screen.findAllByText('This is required')).toHaveLength(3);
});

test('keywords without separators get an error and stay in the field', async () => {
  const text = 'sign signal crossing lane paint arrow zebra bollard';
  await fillFields({ 'Search keywords': text });

  await pressControls('Save');

  expect(
    await screen.findByText('One of them is longer than 40 characters'),
  ).toBeOnTheScreen();
  expect(await findField('Search keywords')).toHaveDisplayValue(text);
});
