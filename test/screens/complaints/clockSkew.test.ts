import { screen } from '@testing-library/react-native';
import { addDays } from 'date-fns';
import { setUpCallableFaults } from '../../fixtures/callableFaults';
import { writeComplaint } from '../../fixtures/complaintDocuments';
import { openComplaint } from '../../fixtures/complaintScreens';
import { setOnline } from '../../fixtures/interactions';
import { setUpTestApp } from '../../fixtures/testApp';

const { server, launchApp, restartApp } = setUpTestApp();
const { replaceResponses } = setUpCallableFaults();

describe("when the phone's clock is 20 days behind the server's", () => {
  beforeEach(() => {
    const result = { timeMs: addDays(new Date(), 20).getTime() };
    replaceResponses('getServerTime', 200, JSON.stringify({ result }));
  });

  test('a complaint past its due date is marked overdue', async () => {
    await writeComplaint(server, { dueAt: addDays(new Date(), 5) });

    await openComplaint(await launchApp('citizen-a'));

    expect(await screen.findByText(/Overdue/)).toBeOnTheScreen();
  });

  test('the correction applies after an offline restart', async () => {
    await writeComplaint(server, { dueAt: addDays(new Date(), 5) });
    const device = await launchApp('citizen-a');
    await openComplaint(device);
    await screen.findByText(/Overdue/);
    await setOnline(device, false);

    await restartApp(device);
    await openComplaint(device);

    expect(screen.getByText(/Overdue/)).toBeOnTheScreen();
  });

  test("the officer's overdue count includes it", async () => {
    await writeComplaint(server, { dueAt: addDays(new Date(), 5) });

    await launchApp('officer-roads');

    expect(await screen.findByLabelText('Overdue (1)')).toBeOnTheScreen();
  });

  test('a complaint past its reopen deadline cannot be reopened', async () => {
    await writeComplaint(server, {
      status: 'resolved',
      resolvedAt: new Date(),
    });

    await openComplaint(await launchApp('citizen-a'));

    expect(
      await screen.findByText(/^The 14 days for reopening/),
    ).toBeOnTheScreen();
  });
});
