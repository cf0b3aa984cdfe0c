import { screen, waitFor } from '@testing-library/react-native';
import { lightFormat } from 'date-fns';
import {
  OWNER_NAME,
  writeComplaint,
  writeComplaints,
} from '../../fixtures/complaintDocuments';
import { openComplaint } from '../../fixtures/complaintScreens';
import {
  fillFields,
  pressControls,
  waitForTextContent,
} from '../../fixtures/interactions';
import { setUpTestApp } from '../../fixtures/testApp';

const { server, launchApp } = setUpTestApp();

describe('an internal note', () => {
  beforeEach(async () => {
    await writeComplaint(server);
    await openComplaint(await launchApp('officer-roads'));
    await fillFields({ 'Add a note': 'The contractor is late.' });
    await pressControls('Send');
    await screen.findByText(/The contractor is late/);
  });

  test('is shown to staff', async () => {
    await waitForTextContent(
      'timeline',
      /خالد الرواحي.*The contractor is late/,
    );
  });

  test('is not shown to the owner', async () => {
    await openComplaint(await launchApp('citizen-a'));

    expect(screen.queryByText(/Internal notes|The contractor/)).toBeNull();
  });
});

describe('export', () => {
  const today = lightFormat(new Date(), 'yyyy-MM-dd');
  const createdAt = new Date(`${today}T12:00+04:00`);

  async function exportCsv(uid: string, tabName: string): Promise<string> {
    await writeComplaints(server, [
      { createdAt, title: '=1+1' },
      {
        createdAt,
        title: 'تسرب مياه',
        departmentId: 'water',
        categoryId: 'water-leak',
      },
      { createdAt: new Date('2020-01-01'), title: 'Before the period' },
    ]);
    const { fileSharing } = await launchApp(uid);
    await pressControls(tabName, 'Export complaints', 'Export as CSV');
    await waitFor(() =>
      expect(fileSharing.sharedFiles).toMatchObject([{ mimeType: 'text/csv' }]),
    );
    return fileSharing.sharedFiles[0].text;
  }

  test("an officer shares the period's complaints of their department", async () => {
    const csv = await exportCsv('officer-roads', 'More');

    expect(csv.split('\r\n')).toEqual([
      expect.stringMatching(/^\uFEFF"Reference"/),
      expect.stringContaining(`"'=1+1"`),
    ]);
    expect(csv).not.toContain(OWNER_NAME);
  });

  test('an admin shares those of every department', async () => {
    const csv = await exportCsv('admin', 'Overview');

    expect(csv.split('\r\n')).toHaveLength(3);
    expect(csv).toContain('تسرب مياه');
  });

  test('an empty period shares no file', async () => {
    const { fileSharing } = await launchApp('officer-roads');

    await pressControls('More', 'Export complaints', 'Export as CSV');

    expect(
      await screen.findByText('No complaints were submitted in this period.'),
    ).toBeOnTheScreen();
    expect(fileSharing.sharedFiles).toEqual([]);
  });
});
