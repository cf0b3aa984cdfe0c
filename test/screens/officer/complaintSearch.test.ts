import { screen } from '@testing-library/react-native';
import { writeComplaints } from '../../fixtures/complaintDocuments';
import { waitForComplaints } from '../../fixtures/complaintScreens';
import {
  fillFields,
  pressControls,
  setOnline,
} from '../../fixtures/interactions';
import { setUpTestApp } from '../../fixtures/testApp';

const { server, launchApp } = setUpTestApp();

const FLOOD = 'تجمعت مياه الأمطار أمام المدرسة.';

async function searchComplaints(searchText) {
  await pressControls('Search complaints');
  await fillFields({ 'Words or a reference': searchText });
}

beforeEach(() =>
  writeComplaints(server, [
    { refNo: 'C-2025-020451', status: 'closed', description: FLOOD },
    { refNo: 'C-2026-020451' },
    { description: FLOOD, primaryComplaintId: 'complaint-2' },
    { description: FLOOD, departmentId: 'water', refNo: 'C-2024-020451' },
    { description: 'حفرة أمام المدرسة.' },
  ]),
);

test.each([
  ['words, in any status and in duplicates', 'مدرسه امطار', [3, 1]],
  ['last digits, in any year', '451', [2, 1]],
  ['last digits that start like a year', '20451', [2, 1]],
  ['a whole reference in Arabic digits', 'c ٢٠٢٥ ٢٠٤٥١', [1]],
])(
  "finds the department's complaints by %s",
  async (_, searchText, expectedNumbers) => {
    await launchApp('officer-roads');

    await searchComplaints(searchText);

    await waitForComplaints(expectedNumbers);
  },
);

test("does not find another department's reference", async () => {
  await launchApp('officer-roads');

  await searchComplaints('C-2024-020451');

  expect(await screen.findByText('Nothing matches')).toBeOnTheScreen();
});

test('searches the cached complaints offline', async () => {
  const device = await launchApp('officer-roads');
  await waitForComplaints([2, 5]);
  await setOnline(device, false);

  await searchComplaints('مدرسة');

  await waitForComplaints([5]);
  expect(screen.getByText(/There may be more/)).toBeOnTheScreen();
});
