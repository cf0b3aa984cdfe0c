import { screen } from '@testing-library/react-native';
import { DEMO_SETTINGS } from '../../../dev/seed/governorate';
import type { Coordinates } from '../../../domain/geography/coordinates';
import { writeComplaints } from '../../fixtures/complaintDocuments';
import { waitForComplaints } from '../../fixtures/complaintScreens';
import { findControl, pressControls } from '../../fixtures/interactions';
import { setUpTestApp } from '../../fixtures/testApp';

const { server, launchApp } = setUpTestApp();

const { center } = DEMO_SETTINGS;

/** Returns 400 positions that fill the map's initial region. */
function buildPositionGrid(): Coordinates[] {
  const offsets = Array.from(
    { length: 20 },
    (_, index) => (index - 10) * 0.005,
  );
  return offsets.flatMap(latOffset =>
    offsets.map(lngOffset => ({
      lat: center.lat + latOffset,
      lng: center.lng + lngOffset,
    })),
  );
}

test('hundreds of pins become a few clusters, with a notice that some are left out', async () => {
  await writeComplaints(server, buildPositionGrid());
  await launchApp();

  await pressControls('Complaints', 'Show map');

  expect(
    await screen.findByText(/^Only some of the complaints here are shown/),
  ).toBeOnTheScreen();
  const markerSizes = screen
    .getAllByLabelText(/^(\d+ complaints|Complaint \d+)$/)
    .map(marker => parseInt(marker.props.accessibilityLabel, 10) || 1);
  expect(markerSizes.length).toBeLessThan(30);
  expect(markerSizes.reduce((sum, size) => sum + size)).toBeGreaterThan(100);
});

test('pressing a cluster zooms in until its pins separate', async () => {
  await writeComplaints(server, [
    center,
    { ...center, lng: center.lng + 0.01 },
  ]);
  await launchApp();

  await pressControls('Complaints', 'Show map', '2 complaints', 'Complaint 2');

  await waitForComplaints([2]);
});

test('a cluster of complaints at one point lists them at street zoom', async () => {
  await writeComplaints(server, [center, center]);
  await launchApp();

  await pressControls(
    'Complaints',
    'Show map',
    ...Array(5).fill('2 complaints'),
  );

  expect(await screen.findAllByText(/^Complaint [12]$/)).toHaveLength(2);
});

test('the filters apply to the map', async () => {
  await writeComplaints(server, [{ status: 'received' }, { lng: 58.37 }]);
  await launchApp();

  await pressControls('Complaints', 'Open', 'Received', 'Show map');

  expect(await findControl('Complaint 1')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Complaint 2')).toBeNull();
});
