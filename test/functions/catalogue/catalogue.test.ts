import { computeStatistics } from '../../../functions/src/statistics/computeStatistics';
import { seedComplaint } from '../../fixtures/complaints';
import { findPathsContaining } from '../../fixtures/databaseScan';
import { buildRefusal, setUpTestServer } from '../../fixtures/testServer';

const server = setUpTestServer();

const DEPARTMENT = {
  departmentId: 'markets',
  nameAr: 'الأسواق',
  nameEn: 'Markets',
  active: true,
};
const CATEGORY = { ...DEPARTMENT, categoryId: 'markets-stall' };

function callAsAdmin(name, request) {
  return server.callFunction('admin', name, request);
}

function submitToCategory() {
  return seedComplaint(server, {
    departmentId: 'markets',
    categoryId: 'markets-stall',
  });
}

beforeEach(() => callAsAdmin('saveDepartment', DEPARTMENT));

test('a new department and category take a complaint', async () => {
  await callAsAdmin('saveCategory', CATEGORY);

  await expect(submitToCategory()).resolves.toHaveProperty('refNo');
});

test.each([
  ['saveDepartment', 'department-unavailable'],
  ['saveCategory', 'category-unavailable'],
])(
  'after a deactivation by %s, a complaint is refused with %s',
  async (name, reason) => {
    await callAsAdmin('saveCategory', CATEGORY);

    await callAsAdmin(name, { ...CATEGORY, active: false });

    await expect(submitToCategory()).rejects.toMatchObject(
      buildRefusal(reason),
    );
  },
);

test.each([
  [
    'an absent department',
    { departmentId: 'absent' },
    'department-unavailable',
  ],
  [
    'a move to another department',
    { categoryId: 'roads-pothole' },
    'invalid-input',
  ],
])('saveCategory refuses %s', async (_, overrides, reason) => {
  await expect(
    callAsAdmin('saveCategory', { ...CATEGORY, ...overrides }),
  ).rejects.toMatchObject(buildRefusal(reason, { field: 'departmentId' }));
});

test('an unused category can be deleted', async () => {
  await callAsAdmin('deleteCategory', { categoryId: 'roads-sign' });

  expect(await server.readDocument('categories/roads-sign')).toBeUndefined();
});

test('a category with a complaint cannot be deleted', async () => {
  await seedComplaint(server);

  await expect(
    callAsAdmin('deleteCategory', { categoryId: 'roads-pothole' }),
  ).rejects.toMatchObject(buildRefusal('has-complaints'));
});

test.each([
  ['complaints', 'has-complaints'],
  ['categories', 'has-categories'],
  ['services', 'has-services'],
  ['users', 'has-officers'],
  ['announcements', 'has-announcements'],
  ['officeClosures', 'has-closures'],
])('a department with %s cannot be deleted', async (collectionId, reason) => {
  await server.firestore
    .collection(collectionId)
    .add({ departmentId: 'markets' });

  await expect(
    callAsAdmin('deleteDepartment', DEPARTMENT),
  ).rejects.toMatchObject(buildRefusal(reason));
});

test('a deleted department remains only in the audit log and as a former name', async () => {
  await server.firestore
    .collection('replyTemplates')
    .add({ departmentId: 'markets' });
  await computeStatistics(server.createContext());

  await callAsAdmin('deleteDepartment', DEPARTMENT);

  const paths = await findPathsContaining(server, 'markets');
  expect(paths.filter(path => !path.startsWith('auditLog/'))).toEqual([
    expect.stringMatching(/^formerDepartmentNames\//),
  ]);
});
