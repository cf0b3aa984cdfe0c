import { FieldValue } from 'firebase-admin/firestore';
import { complaintSchema } from '../../../domain/complaints/complaint';
import {
  buildSubmission,
  seedComplaintWithStatus,
} from '../../fixtures/complaints';
import { runComplaintTasks } from '../../fixtures/complaintTasks';
import { readTimeline } from '../../fixtures/duplicates';
import { setUpTestServer } from '../../fixtures/testServer';

const server = setUpTestServer();

/** A Thursday, 10:00 in Muscat. Five working days end on 2027-03-11. */
const SUBMITTED_AT = new Date('2027-03-04T06:00:00Z');
const EID = {
  closureId: 'eid',
  startDate: '2027-03-07',
  endDate: '2027-03-11',
  reason: 'Eid holiday',
};

function setClock(now) {
  server.dependencies.getCurrentTime = () => new Date(now);
}

async function changeClosure(name, request) {
  await server.callFunction('admin', name, request);
  await runComplaintTasks(
    server.createContext(null, { now: server.dependencies.getCurrentTime() }),
  );
}

function saveClosure(overrides = {}) {
  return changeClosure('saveOfficeClosure', { ...EID, ...overrides });
}

function deleteClosure() {
  return changeClosure('deleteOfficeClosure', { closureId: EID.closureId });
}

function submitComplaint(overrides = {}) {
  return server.callFunction(
    'citizen-a',
    'submitComplaint',
    buildSubmission(overrides),
  );
}

async function readComplaint() {
  const [complaint] = await server.readCollection('complaints');
  return complaintSchema.parse(complaint);
}

async function callOnComplaint(uid, name, request) {
  const { id: complaintId } = await readComplaint();
  await server.callFunction(uid, name, { ...request, complaintId });
}

function setUrgency(isUrgent) {
  return callOnComplaint('officer-roads', 'updateComplaintDetails', {
    isUrgent,
  });
}

async function readDueDateEvents() {
  const events = await readTimeline(server, (await readComplaint()).id);
  return events.filter(({ kind }) => kind === 'due_date_change');
}

beforeEach(() => setClock(SUBMITTED_AT));

describe.each([
  [null, '2027-03-18'],
  ['roads', '2027-03-18'],
  ['water', '2027-03-11'],
])(
  'a closure with departmentId=%s gives the due date %s',
  (departmentId, dueLocalDate) => {
    const dueAt = new Date(`${dueLocalDate}T20:00:00Z`);

    test('when it precedes the submission', async () => {
      await saveClosure({ departmentId });

      await submitComplaint();

      expect(await readComplaint()).toMatchObject({
        dueLocalDate,
        dueAt,
        originalDueAt: dueAt,
      });
    });

    test('when it follows the submission', async () => {
      await submitComplaint();

      await saveClosure({ departmentId });

      expect(await readComplaint()).toMatchObject({
        dueLocalDate,
        dueAt,
        originalDueAt: dueAt,
      });
    });
  },
);

describe('a due date that skipped a closure', () => {
  beforeEach(async () => {
    await submitComplaint();
    await saveClosure();
  });

  test.each([
    [
      'a new reason',
      () => saveClosure({ reason: 'Eid al-Fitr' }),
      '2027-03-18',
    ],
    [
      'an overlapping closure',
      () => saveClosure({ closureId: 'second' }),
      '2027-03-18',
    ],
    [
      'an earlier end',
      () => saveClosure({ endDate: '2027-03-08' }),
      '2027-03-15',
    ],
    ['its deletion', deleteClosure, '2027-03-11'],
  ])('is recounted after %s', async (_, changeSchedule, dueLocalDate) => {
    await changeSchedule();

    expect(await readComplaint()).toMatchObject({ dueLocalDate });
  });

  test('has one timeline event, also after an edit that keeps the date', async () => {
    await saveClosure({ closureId: 'second' });

    expect(await readDueDateEvents()).toMatchObject([
      {
        dueLocalDate: '2027-03-18',
        dueDateCause: 'closure',
        authorRole: 'system',
      },
    ]);
  });

  test("is in the owner's inbox, unread and without an alert", async () => {
    const notifications = await server.readCollection('notifications');

    expect(
      notifications.filter(({ kind }) => kind === 'complaint_due_date_revised'),
    ).toMatchObject([
      {
        userId: 'citizen-a',
        parameters: { localDate: '2027-03-18' },
        read: false,
        isSilent: true,
      },
    ]);
  });

  test('stays when the closure is deleted after its end', async () => {
    setClock('2027-03-14T06:00:00Z');

    await deleteClosure();

    expect(await readComplaint()).toMatchObject({ dueLocalDate: '2027-03-18' });
  });

  test('ignores the closure once the complaint is urgent', async () => {
    await setUrgency(true);

    expect(await readComplaint()).toMatchObject({ dueLocalDate: '2027-03-11' });
  });
});

test("a recount ignores a later change of the category's target", async () => {
  await submitComplaint();
  await server.firestore
    .doc('categories/roads-pothole')
    .update({ targetWorkingDays: 20 });

  await saveClosure();

  expect(await readComplaint()).toMatchObject({ dueLocalDate: '2027-03-18' });
});

test('a closure moves a due date of version 0.1.0', async () => {
  const { complaintId } = await submitComplaint();
  await server.firestore
    .doc(`complaints/${complaintId}`)
    .update({ deadlineBasis: FieldValue.delete() });

  await saveClosure();

  expect(await readComplaint()).toMatchObject({ dueLocalDate: '2027-03-18' });
});

test('a closure does not move a revised date', async () => {
  await submitComplaint();
  await callOnComplaint('officer-roads', 'reviseComplaintDueDate', {
    revisedDueLocalDate: '2027-03-15',
    text: 'The asphalt is late.',
  });

  await saveClosure();

  expect(await readComplaint()).toMatchObject({ dueLocalDate: '2027-03-15' });
});

describe('a complaint of a category with a target of 6 hours', () => {
  beforeEach(() => submitComplaint({ categoryId: 'roads-flooding' }));

  test('keeps its deadline during a closure', async () => {
    await saveClosure({ startDate: '2027-03-04' });

    expect(await readComplaint()).toMatchObject({
      dueAt: new Date('2027-03-04T12:00:00Z'),
      dueLocalDate: '2027-03-04',
      dueLocalTime: '16:00',
    });
  });

  test("has its later date in the owner's timeline once its urgency is cleared", async () => {
    await setUrgency(false);

    expect(await readDueDateEvents()).toMatchObject([
      { dueLocalDate: '2027-03-07', dueDateCause: 'urgency' },
    ]);
  });

  test('is due in working days once its urgency is cleared', async () => {
    await saveClosure();

    await setUrgency(false);

    expect(await readComplaint()).toMatchObject({
      dueLocalDate: '2027-03-14',
      dueLocalTime: null,
    });
  });
});

describe('a complaint reopened after its first due date', () => {
  beforeEach(async () => {
    await seedComplaintWithStatus(server, 'resolved', { now: SUBMITTED_AT });
    setClock('2027-03-14T06:00:00Z');
    await callOnComplaint('citizen-a', 'changeComplaintStatus', {
      fromStatus: 'resolved',
      toStatus: 'in_progress',
      text: 'The pothole is back.',
    });
  });

  test('has a new due date and keeps the first', async () => {
    expect(await readComplaint()).toMatchObject({
      dueLocalDate: '2027-03-21',
      originalDueAt: new Date('2027-03-11T20:00:00Z'),
    });
  });

  test('counts as late when it is resolved before the new date', async () => {
    await callOnComplaint('officer-roads', 'changeComplaintStatus', {
      fromStatus: 'in_progress',
      toStatus: 'resolved',
    });

    expect(await readComplaint()).toMatchObject({ isResolvedOnTime: false });
  });
});
