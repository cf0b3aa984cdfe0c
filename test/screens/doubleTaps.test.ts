import { screen } from '@testing-library/react-native';
import {
  fillFields,
  findControl,
  pressControls,
  tapElement,
} from '../fixtures/interactions';
import { seedOffice } from '../fixtures/office';
import { setUpTestApp } from '../fixtures/testApp';
import {
  advanceToAttachmentsStep,
  advanceToDetailsStep,
  DRAFT_DESCRIPTION,
  DRAFT_TITLE,
} from '../fixtures/wizard';

const { server, launchApp } = setUpTestApp();

/** The second tap hits the control that the first one rendered at the same position. */
async function tapTwice(firstName, secondName, secondTap = { delayMs: 150 }) {
  await tapElement(await findControl(firstName, { disabled: false }));
  await tapElement(
    await findControl(secondName, { disabled: false }),
    secondTap,
  );
}

describe('in the wizard', () => {
  beforeEach(() => launchApp('citizen-a'));

  test('a double tap on a department picks no category', async () => {
    await pressControls('New complaint');

    await tapTwice('Roads', 'Pothole');

    expect(await findControl('Pothole')).not.toBeChecked();
  });

  test.each([
    ['400 ms later', { delayMs: 400 }],
    ['on the adjacent row', { delayMs: 150, pageY: 644 }],
  ])('a second tap %s is accepted', async (_, secondTap) => {
    await pressControls('New complaint');

    await tapTwice('Roads', 'Pothole', secondTap);

    expect(await screen.findByLabelText('Description')).toBeOnTheScreen();
  });

  test('a double tap on Next does not skip the pin', async () => {
    await advanceToDetailsStep();
    await fillFields({ Title: DRAFT_TITLE, Description: DRAFT_DESCRIPTION });

    await tapTwice('Next', 'Next');

    expect(screen.getByText('Where is it?')).toBeOnTheScreen();
  });

  test('a double tap on Next does not submit', async () => {
    await advanceToAttachmentsStep();
    await pressControls('Next');

    await tapTwice('Next', 'Submit');

    expect(await findControl('Submit')).toBeEnabled();
  });
});

test('a double tap on Attended does not mark the next visitor', async () => {
  const office = await seedOffice(server, { dayOffset: 0 });
  await office.seedBooking({ owner: 'citizen-b', localTime: '08:00' });
  const { appointmentId } = await office.seedBooking();
  await launchApp('officer-roads');
  await pressControls('Appointments');

  await tapTwice(/^Attended: Maryam/, /^Attended: سالم/);

  await screen.findByText('Done');
  expect(
    await server.readDocument(`appointments/${appointmentId}`),
  ).toMatchObject({ status: 'booked' });
});

describe('a double tap that opens a dialog', () => {
  beforeEach(async () => {
    await launchApp('admin');
    await pressControls('Categories');
    await fillFields({ Search: 'pothole' });
    await pressControls('Pothole');
  });

  test('does not confirm it', async () => {
    await tapTwice('Delete', 'Delete');

    expect(await server.readDocument('categories/roads-pothole')).toBeDefined();
  });

  test('does not dismiss it', async () => {
    await tapElement(await findControl('Delete'));

    await tapElement(
      screen.getByTestId('backdrop', { includeHiddenElements: true }),
      { delayMs: 150 },
    );

    expect(screen.getByTestId('modal')).toBeOnTheScreen();
  });
});
