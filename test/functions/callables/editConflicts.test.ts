import { DEMO_SETTINGS } from '../../../dev/seed/governorate';
import { eraseAccountData } from '../../../functions/src/accountDeletion/eraseAccountData';
import {
  buildAnnouncementInput,
  seedAnnouncement,
} from '../../fixtures/announcements';
import {
  buildOfficeClosure,
  buildService,
  buildSlotTemplate,
  seedOfficeClosure,
  seedSchedule,
} from '../../fixtures/appointments';
import { readDatabase } from '../../fixtures/databaseScan';
import { buildPostInput, seedPost } from '../../fixtures/lostFound';
import { setUpCallables } from './setUpCallables';

const { server, getCallOutcome } = setUpCallables();

const TEXTS = ['First version', 'Second version'];
const ENTRY = { departmentId: 'roads', nameAr: 'الطرق', active: true };

/** Each seeds a document without a revision, and names the `field` that the tests change. */
const SEEDERS_BY_CALLABLE = {
  saveDepartment: () => ({
    path: 'departments/roads',
    request: ENTRY,
    field: 'nameEn',
  }),
  saveCategory: () => ({
    path: 'categories/roads-pothole',
    request: { ...ENTRY, categoryId: 'roads-pothole' },
    field: 'nameEn',
  }),
  updateSettings: () => ({
    path: 'settings/public',
    request: DEMO_SETTINGS,
    field: 'nameEn',
  }),
  setStaffRole: () => ({
    path: 'users/citizen-a',
    request: { phone: '+96892000001', role: 'officer' },
    field: 'departmentId',
    values: ['roads', 'water'],
    async deleteDocument() {
      await server.callFunction('citizen-a', 'deleteAccount', {});
      await eraseAccountData(server.createContext(), { id: 'citizen-a' });
    },
  }),
  async saveReplyTemplate() {
    const uid = 'officer-roads';
    const request = { templateId: 'first', text: 'A crew is on its way.' };
    await server.firestore
      .doc('replyTemplates/first')
      .set({ id: 'first', departmentId: 'roads', text: request.text });
    return { uid, path: 'replyTemplates/first', request, field: 'text' };
  },
  async saveService() {
    await seedSchedule(server);
    const request = buildService({ serviceId: 'roads-permit' });
    return { path: 'services/roads-permit', request, field: 'nameEn' };
  },
  async saveSlotTemplate() {
    await seedSchedule(server);
    return {
      path: 'slotTemplates/regular',
      request: buildSlotTemplate({ templateId: 'regular' }),
      field: 'endTime',
      values: ['13:00', '14:00'],
    };
  },
  async saveOfficeClosure() {
    await seedOfficeClosure(server);
    const request = buildOfficeClosure({ closureId: 'storm' });
    return { path: 'officeClosures/storm', request, field: 'reason' };
  },
  async updateAnnouncement() {
    const { announcementId } = await seedAnnouncement(server);
    const request = buildAnnouncementInput({ announcementId });
    return {
      path: `announcements/${announcementId}`,
      request,
      field: 'titleEn',
    };
  },
  async updateLostFoundPost() {
    const { postId } = await seedPost(server);
    return {
      uid: 'citizen-a',
      path: `lostFoundPosts/${postId}`,
      request: buildPostInput({ postId }),
      field: 'title',
    };
  },
};

describe.each(Object.keys(SEEDERS_BY_CALLABLE))('%s', name => {
  let target;

  function saveValue(valueIndex, precondition) {
    const { uid, request, field, values } = target;
    return getCallOutcome(uid, name, {
      ...request,
      ...precondition,
      [field]: values[valueIndex],
    });
  }

  async function readValueIndex() {
    const { path, field, values } = target;
    return values.indexOf((await server.readDocument(path))[field]);
  }

  beforeEach(async () => {
    target = {
      uid: 'admin',
      values: TEXTS,
      deleteDocument: () => server.firestore.doc(target.path).delete(),
      ...(await SEEDERS_BY_CALLABLE[name]()),
    };
  });

  test("refuses a save over another edit's change", async () => {
    await saveValue(0, { expectedRevision: 0, editId: 'first' });

    const outcome = await saveValue(1, {
      expectedRevision: 0,
      editId: 'second',
    });

    expect(outcome).toBe('edit-conflict');
    expect(await readValueIndex()).toBe(0);
  });

  test('applies a save that expects the current revision', async () => {
    await saveValue(0);

    await saveValue(1, { expectedRevision: 1 });

    expect(await readValueIndex()).toBe(1);
  });

  test('refuses a save onto a deleted document without a write', async () => {
    await target.deleteDocument();
    const initialDocuments = await readDatabase(server);

    const outcome = await saveValue(0, { expectedRevision: 0 });

    expect(outcome).toBe('edit-conflict');
    expect(await readDatabase(server)).toEqual(initialDocuments);
  });

  test('accepts a replay without a second audit entry', async () => {
    await saveValue(0, { expectedRevision: 0 });
    const initialEntries = await server.readCollection('auditLog');

    const outcome = await saveValue(0, { expectedRevision: 0 });

    expect(outcome).toBe('fulfilled');
    expect(await server.readCollection('auditLog')).toEqual(initialEntries);
  });

  test('applies a changed retry with the same editId', async () => {
    await saveValue(0, { expectedRevision: 0, editId: 'first' });

    await saveValue(1, { expectedRevision: 0, editId: 'first' });

    expect(await readValueIndex()).toBe(1);
  });

  test('refuses a retry after an unconditional save', async () => {
    await saveValue(0, { expectedRevision: 0, editId: 'first' });
    await saveValue(1);

    const outcome = await saveValue(0, {
      expectedRevision: 0,
      editId: 'first',
    });

    expect(outcome).toBe('edit-conflict');
  });
});

test('a change of only a private setting is a revision', async () => {
  await getCallOutcome('admin', 'updateSettings', { foreignSmsDailyBudget: 7 });

  const outcome = await getCallOutcome('admin', 'updateSettings', {
    foreignSmsDailyBudget: 100,
    expectedRevision: 0,
  });

  expect(outcome).toBe('edit-conflict');
});
