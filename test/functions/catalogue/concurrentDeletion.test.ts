import {
  buildAnnouncementInput,
  seedAnnouncement,
} from '../../fixtures/announcements';
import { buildSubmission } from '../../fixtures/complaints';
import {
  runAfterNextCall,
  runAfterNextRead,
} from '../../fixtures/interleaving';
import { buildRefusal, setUpTestServer } from '../../fixtures/testServer';

const server = setUpTestServer();

const departmentId = 'markets';
const categoryId = 'markets-stall';
const ENTRY = {
  departmentId,
  nameAr: 'الأسواق',
  nameEn: 'Markets',
  active: true,
};

beforeEach(() => server.callFunction('admin', 'saveDepartment', ENTRY));

test.each([
  ['its validation', 'departments'],
  ['its last read', 'counters'],
])(
  'refuses a submission whose category is deleted after %s',
  async (_, collectionId) => {
    await server.callFunction('admin', 'saveCategory', {
      ...ENTRY,
      categoryId,
    });
    runAfterNextCall(
      server.firestore,
      'getAll',
      () => server.callFunction('admin', 'deleteCategory', { categoryId }),
      snapshots => snapshots.some(({ ref }) => ref.parent.id === collectionId),
    );

    const result = server.callFunction(
      'citizen-a',
      'submitComplaint',
      buildSubmission({ departmentId, categoryId }),
    );

    await expect(result).rejects.toMatchObject(
      buildRefusal('category-unavailable'),
    );
  },
);

test.each([
  ['setStaffRole', async () => ({ phone: '92000001', role: 'officer' })],
  ['publishAnnouncement', async () => buildAnnouncementInput()],
  [
    'updateAnnouncement',
    async () => buildAnnouncementInput(await seedAnnouncement(server)),
  ],
])(
  'refuses %s if the department is deleted after it was read',
  async (name, buildRequest) => {
    const request = { ...(await buildRequest()), departmentId };
    runAfterNextRead(`departments/${departmentId}`, () =>
      server.callFunction('admin', 'deleteDepartment', { departmentId }),
    );

    const result = server.callFunction('admin', name, request);

    await expect(result).rejects.toMatchObject(
      buildRefusal('department-unavailable'),
    );
  },
);
