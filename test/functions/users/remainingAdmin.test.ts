import { buildRefusal, setUpTestServer } from '../../fixtures/testServer';

const server = setUpTestServer();

test.each([
  ['setStaffRole', { phone: '92000021', role: 'citizen' }],
  ['deleteAccount', {}],
])(
  '%s does not count an admin who has never signed in',
  async (name, request) => {
    await server.callFunction('admin', 'setStaffRole', {
      phone: '92123456',
      role: 'admin',
    });

    await expect(
      server.callFunction('admin', name, request),
    ).rejects.toMatchObject(buildRefusal('last-admin'));
  },
);
