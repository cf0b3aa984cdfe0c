import {
  buildRefusal,
  countOutcomes,
  setUpTestServer,
} from '../../fixtures/testServer';

const server = setUpTestServer();

function saveDepartment(overrides) {
  return server.callFunction('admin', 'saveDepartment', {
    departmentId: 'markets',
    nameAr: 'الأسواق',
    nameEn: 'Markets',
    active: true,
    ...overrides,
  });
}

test.each([
  ['nameEn', ' ROADS '],
  ['nameEn', 'Street-lighting'],
  ['nameAr', 'دائره  الطُرق'],
])('refuses the duplicate %s=%s', async (field, name) => {
  await expect(saveDepartment({ [field]: name })).rejects.toMatchObject(
    buildRefusal('duplicate-department-name', { field }),
  );
});

test('one of two concurrent saves of a name succeeds', async () => {
  const counts = await countOutcomes([
    saveDepartment({}),
    saveDepartment({ departmentId: 'trade' }),
  ]);

  expect(counts).toEqual({ fulfilled: 1, 'duplicate-department-name': 1 });
});

test('an existing duplicate can be deactivated', async () => {
  await server.firestore.doc('departments/water').update({ nameEn: 'Roads' });

  await saveDepartment({
    departmentId: 'water',
    nameEn: 'Roads',
    active: false,
  });

  expect(await server.readDocument('departments/water')).toMatchObject({
    active: false,
  });
});
