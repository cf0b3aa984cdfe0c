import { screen, within } from '@testing-library/react-native';
import { changeStatusAs, seedComplaint } from '../../fixtures/complaints';
import { openLink } from '../../fixtures/interactions';
import { buildPhotoInput } from '../../fixtures/media';
import { seedReopenedComplaint } from '../../fixtures/reopenedComplaint';
import { setUpTestApp } from '../../fixtures/testApp';

const { server, launchApp } = setUpTestApp();

async function openTimeline(uid, complaintId) {
  await openLink(await launchApp(uid), `jiwar://complaints/${complaintId}`);
  return within(await screen.findByTestId('timeline'));
}

describe('a reopened complaint', () => {
  let complaintId;

  beforeEach(async () => {
    ({ complaintId } = await seedReopenedComplaint(server, {
      resolutionNote: 'Patched.',
      resolutionPhoto: buildPhotoInput({ url: 'mem://samples/repaired-road' }),
    }));
  });

  test.each(['citizen-a', 'officer-roads'])(
    'shows its earlier resolution to %s',
    async uid => {
      const timeline = await openTimeline(uid, complaintId);

      expect(timeline.getByText('Patched.')).toBeOnTheScreen();
      expect(timeline.getByRole('button', { name: 'After' })).toBeOnTheScreen();
    },
  );

  test('shows each resolution once after the second one', async () => {
    await changeStatusAs(server, 'officer-roads', {
      complaintId,
      fromStatus: 'in_progress',
      toStatus: 'resolved',
      resolutionNote: 'Resurfaced.',
    });

    await openTimeline('citizen-a', complaintId);

    expect(screen.getAllByText('Patched.')).toHaveLength(1);
    expect(screen.getAllByText('Resurfaced.')).toHaveLength(1);
  });
});

describe('a department that had a complaint', () => {
  const DEPARTMENT = {
    departmentId: 'markets',
    nameAr: 'الأسواق',
    nameEn: 'Markets',
    active: true,
  };
  const CATEGORY = { ...DEPARTMENT, categoryId: 'markets-stall' };
  let complaintId;

  function callAsAdmin(name, request) {
    return server.callFunction('admin', name, request);
  }

  function transferComplaint(departmentId, categoryId) {
    return callAsAdmin('transferComplaint', {
      complaintId,
      departmentId,
      categoryId,
      text: 'Wrong department.',
    });
  }

  beforeEach(async () => {
    await callAsAdmin('saveDepartment', DEPARTMENT);
    await callAsAdmin('saveCategory', CATEGORY);
    ({ complaintId } = await seedComplaint(server));
    await transferComplaint('markets', 'markets-stall');
    await transferComplaint('roads', 'roads-pothole');
  });

  test('has the name of its time in each event after it is renamed', async () => {
    await callAsAdmin('saveDepartment', { ...DEPARTMENT, nameEn: 'Trade' });
    await transferComplaint('markets', 'markets-stall');

    const timeline = await openTimeline('citizen-a', complaintId);

    expect(
      await timeline.findByText(/Transferred to .?Markets/),
    ).toBeOnTheScreen();
    expect(timeline.getByText(/Transferred to .?Trade/)).toBeOnTheScreen();
  });

  test('keeps its name after it is deleted', async () => {
    await callAsAdmin('deleteCategory', CATEGORY);
    await callAsAdmin('deleteDepartment', DEPARTMENT);

    const timeline = await openTimeline('citizen-a', complaintId);

    expect(
      await timeline.findByText(/Transferred to .?Markets/),
    ).toBeOnTheScreen();
  });

  test('is a former department if version 0.1.0 deleted it', async () => {
    await server.firestore.doc('departments/markets').delete();

    const timeline = await openTimeline('citizen-a', complaintId);

    expect(
      await timeline.findByText(/Transferred to .?Former department/),
    ).toBeOnTheScreen();
  });
});
