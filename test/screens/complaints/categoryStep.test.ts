import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { findStorageKeys } from '../../fixtures/complaintScreens';
import {
  fillFields,
  findControl,
  findField,
  pressControls,
  setOnline,
} from '../../fixtures/interactions';
import { setUpTestApp } from '../../fixtures/testApp';
import { DRAFT_TITLE, waitForPersistedCatalogue } from '../../fixtures/wizard';

const { server, launchApp, restartApp } = setUpTestApp();

async function searchCategories(searchText) {
  await pressControls('New complaint');
  await fillFields({ 'Search, such as "pothole"': searchText });
}

test.each([
  ['ماسورة مكسورة', 'Burst pipe'],
  ['pothole', 'Pothole'],
])(
  'offline, "%s" leads to its category in one tap',
  async (searchText, expectedName) => {
    const device = await launchApp('citizen-a');
    await waitForPersistedCatalogue(device);
    await setOnline(device, false);
    await restartApp(device);
    await searchCategories(searchText);

    await pressControls(expectedName);

    expect(await findField('Title')).toHaveDisplayValue(expectedName);
  },
);

test('a search omits the categories of an inactive department', async () => {
  await server.firestore.doc('departments/water').update({ active: false });
  await launchApp('citizen-a');

  await searchCategories('sewage');

  expect(await screen.findByText(/^Nothing matches/)).toBeOnTheScreen();
});

test('"Not sure" selects the fallback category', async () => {
  const device = await launchApp('citizen-a');
  await searchCategories('camels');

  await pressControls('Not sure');
  await fillFields({ Title: 'Stray camels' });

  expect(
    await findStorageKeys(device, '"categoryId":"roads-other"'),
  ).toHaveLength(1);
});

test('"Not sure" is absent without an active fallback category', async () => {
  await server.firestore
    .doc('categories/roads-other')
    .update({ active: false });
  await launchApp('citizen-a');

  await pressControls('New complaint');

  await findControl('Pothole');
  expect(screen.queryByText('Not sure')).toBeNull();
});

test("Back leaves a department's categories for the overview", async () => {
  await launchApp('citizen-a');
  await pressControls('New complaint', 'Roads');

  await pressControls('Back');

  expect(await findControl('Water leak')).toBeOnTheScreen();
});

test('a prefilled title follows the category', async () => {
  await launchApp('citizen-a');
  await pressControls('New complaint', 'Pothole');

  await pressControls('Back', 'Water leak');

  expect(await findField('Title')).toHaveDisplayValue('Water leak');
});

test('a typed title survives a change of category', async () => {
  await launchApp('citizen-a');
  await pressControls('New complaint', 'Pothole');
  await fillFields({ Title: DRAFT_TITLE });

  await pressControls('Back', 'Water leak');

  expect(await findField('Title')).toHaveDisplayValue(DRAFT_TITLE);
});

test('a category name below the minimum length gives a valid title', async () => {
  await server.firestore.doc('categories/waste-bin').update({ nameEn: 'Bins' });
  await launchApp('citizen-a');

  await pressControls('New complaint', 'Bins');

  expect(await findField('Title')).toHaveDisplayValue('Complaint: Bins');
});

test('a prefilled title alone stores no draft', async () => {
  const device = await launchApp('citizen-a');

  await pressControls('New complaint', 'Pothole', 'Save draft and close');

  expect(await findStorageKeys(device, '/drafts/')).toEqual([]);
});

test.each([
  [
    'Burst pipe',
    /^Keep away from the flowing water/,
    /^Call the hotline/,
    'tel:80000101',
  ],
  ['Flooded road', /^Do not walk or drive/, /^In an emergency/, 'tel:9999'],
])(
  '%s shows its safety text and a number to call first',
  async (name, safetyText, callLabel, expectedUrl) => {
    await launchApp('citizen-a');
    await searchCategories(name);

    await pressControls(name, callLabel);

    expect(screen.getByText(safetyText)).toBeOnTheScreen();
    expect(
      screen.getAllByText(/^(Your safety first|Describe the problem)$/)[0],
    ).toHaveTextContent('Your safety first');
    expect(Linking.openURL).toHaveBeenLastCalledWith(expectedUrl);
  },
);
