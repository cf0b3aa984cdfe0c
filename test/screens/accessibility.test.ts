import { screen, waitFor, within } from '@testing-library/react-native';
import { seedDemoData } from '../../dev/seed/seedDemoData';
import { pressControls } from '../fixtures/interactions';
import { setUpTestApp } from '../fixtures/testApp';
import { advanceToLocationStep } from '../fixtures/wizard';

const { launchApp } = setUpTestApp();
const BACK = 'Go back';

function isControl({ type, props }) {
  return (
    typeof type === 'string' &&
    (type === 'TextInput' ||
      (props.onClick !== undefined && !props['aria-hidden']))
  );
}

function hasRoleAndLabel(control) {
  const {
    role,
    accessibilityRole,
    accessibilityLabel,
    'aria-label': ariaLabel,
  } = control.props;
  const hasRole = control.type === 'TextInput' || role || accessibilityRole;
  return (
    hasRole &&
    (ariaLabel ||
      accessibilityLabel ||
      within(control).queryAllByText(/\p{L}/u, { includeHiddenElements: true })
        .length > 0)
  );
}

/** Presses each control sequentially, and returns the names after which a control lacks a role or a label. */
async function findInaccessibleScreens(controlNames) {
  const failingNames = [];
  for (const name of controlNames) {
    await pressControls(name);
    await waitFor(() =>
      expect(screen.queryAllByRole('progressbar')).toHaveLength(0),
    );
    const controls = screen.UNSAFE_root.findAll(isControl);
    if (controls.length === 0 || !controls.every(hasRoleAndLabel)) {
      failingNames.push(name);
    }
  }
  return failingNames;
}

test.each([
  ['sign-in', null, ['New complaint', 'Sign in', 'Privacy policy']],
  [
    'complaint',
    'citizen-a',
    [
      /^Notifications/,
      BACK,
      'Complaints',
      /هبوط في الإسفلت/,
      'Photo 1',
      'Close',
      BACK,
      'Public complaints',
      'Department statistics',
      BACK,
      /Faded crossing/,
      'Report',
      'Close',
      BACK,
      'Show map',
    ],
  ],
  [
    'appointment',
    'citizen-a',
    [
      'Appointments',
      /New water connection/,
      BACK,
      'Book appointment',
      'Roads',
      'Road excavation permit',
      'Choose a date',
    ],
  ],
  [
    'post, ticket and account',
    'citizen-a',
    [
      'See all',
      /Planned water outage/,
      BACK,
      BACK,
      'More',
      'My posts',
      /محفظة جلدية/,
      'Edit',
      BACK,
      'Messages',
      /يوسف المعمري/,
      BACK,
      BACK,
      BACK,
      BACK,
      'Technical support',
      /التسجيل الصوتي/,
      BACK,
      'New ticket',
    ],
  ],
  [
    'queue',
    'officer-roads',
    [
      'Filter and sort',
      'Close',
      'Map',
      BACK,
      'Search complaints',
      BACK,
      'Select',
      'Select all',
      'Resolve',
    ],
  ],
  [
    'officer',
    'officer-roads',
    [
      /حفرة عميقة/,
      'Mark resolved',
      'Close',
      'More actions',
      'Give a revised date',
      'Close',
      'More actions',
      'Correct the pin',
      'Close',
      'More actions',
      'Transfer',
      'Close',
      BACK,
      'Appointments',
      'News',
      'New announcement',
      BACK,
      'More',
      'Reply templates',
      BACK,
      'Export complaints',
    ],
  ],
  [
    'catalogue',
    'admin',
    [
      'Departments',
      'Add department',
      BACK,
      BACK,
      'Categories',
      'Add category',
      BACK,
      BACK,
      'Services and hours',
      'Add service',
      BACK,
      'Opening hours',
      BACK,
      BACK,
      'Office closures',
      'Add closure',
    ],
  ],
  [
    'administration',
    'admin',
    [
      'Staff and accounts',
      'Add staff member',
      BACK,
      BACK,
      'Settings',
      BACK,
      'Audit log',
      BACK,
      'Tickets',
      'Moderation',
      /مخلفات متراكمة/,
    ],
  ],
])(
  'every control of the %s screens has a role and a label',
  async (_, uid, controlNames) => {
    await seedDemoData();
    await launchApp(uid);

    expect(await findInaccessibleScreens(controlNames)).toEqual([]);
  },
  120_000,
);

test('every control of the wizard has a role and a label', async () => {
  await launchApp('citizen-a');
  await advanceToLocationStep();
  await screen.findByText(/23\.59900/);

  expect(
    await findInaccessibleScreens([
      'Back',
      'Back',
      'Next',
      'Next',
      'Next',
      'Camera',
      'Next',
      'Next',
    ]),
  ).toEqual([]);
});
