import { screen } from '@testing-library/react-native';
import { getTestUser } from '../../../dev/seed/seedGovernorate';
import { LIST_PAGE_SIZE } from '../../../src/services/sources/listSource';
import { fillFields, pressControls } from '../../fixtures/interactions';
import { setUpTestApp } from '../../fixtures/testApp';

const { server, launchApp } = setUpTestApp();

function writeOfficer(id, fields) {
  return server.firestore
    .doc(`users/${id}`)
    .set({ ...getTestUser('officer-roads'), id, ...fields });
}

beforeEach(async () => {
  await Promise.all([
    ...Array.from({ length: 2 * LIST_PAGE_SIZE }, (_, index) =>
      writeOfficer(`officer-${index}`, { displayName: `Ahmed ${index}` }),
    ),
    writeOfficer('officer-last', {
      displayName: 'Zahra Al Harthy',
      phone: '+96892123456',
      departmentId: 'health',
    }),
  ]);
  await launchApp('admin');
  await pressControls('Staff and accounts');
  await screen.findByText('Ahmed 0');
});

test.each(['zahra', '٩٢١٢ ٣٤٥٦', 'public health'])(
  'a search for "%s" finds an officer on the third page',
  async searchText => {
    await fillFields({ Search: searchText });

    expect(await screen.findByText('Zahra Al Harthy')).toBeOnTheScreen();
    expect(screen.queryByText('Ahmed 0')).toBeNull();
  },
);
