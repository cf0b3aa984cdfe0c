import { screen } from '@testing-library/react-native';
import { geohashForLocation } from 'geofire-common';
import { DEFAULT_POSITION } from '../../../dev/fakes/fakeGeolocation';
import { DEMO_SETTINGS } from '../../../dev/seed/governorate';
import type { Coordinates } from '../../../domain/geography/coordinates';
import { writeComplaints } from '../../fixtures/complaintDocuments';
import {
  listDisplayedComplaints,
  waitForComplaints,
} from '../../fixtures/complaintScreens';
import { pressControls } from '../../fixtures/interactions';
import { setUpTestApp } from '../../fixtures/testApp';

const { server, launchApp } = setUpTestApp();

const METRES_PER_DEGREE = 111_195;
const TRUNCATION_NOTICE = /^There are more complaints nearby than can be shown/;

function offsetPosition(
  { lat, lng }: Coordinates,
  { northMetres = 0, eastMetres = 0 },
): Coordinates {
  return {
    lat: lat + northMetres / METRES_PER_DEGREE,
    lng:
      lng + eastMetres / (METRES_PER_DEGREE * Math.cos((lat * Math.PI) / 180)),
  };
}

function getGeohashCell({ lat, lng }: Coordinates): string {
  return geohashForLocation([lat, lng], 4);
}

test('4.9 km is nearby and 5.1 km is not, on both sides of a geohash cell edge', async () => {
  // The edge is at longitude 58.359375.
  const devicePosition = { lat: 23.62, lng: 58.36 };
  const positions = [4890, 5100, -4900, -5100].map(eastMetres =>
    offsetPosition(devicePosition, { eastMetres }),
  );
  expect(
    positions.map(
      position => getGeohashCell(position) === getGeohashCell(devicePosition),
    ),
  ).toEqual([true, true, false, false]);
  await writeComplaints(server, positions);
  (await launchApp()).geolocation.setPosition(devicePosition);

  await pressControls('Complaints', 'Within 5 km');

  await waitForComplaints([1, 3]);
});

test('without the location permission, nearby uses the map centre and shows a notice', async () => {
  await writeComplaints(server, [
    offsetPosition(DEMO_SETTINGS.center, { northMetres: -4900 }),
    offsetPosition(DEMO_SETTINGS.center, { northMetres: 5100 }),
  ]);
  (await launchApp()).permissions.setDenied('location', true);

  await pressControls('Complaints', 'Within 5 km');

  expect(
    await screen.findByText(/so this uses the centre of the map/),
  ).toBeOnTheScreen();
  await waitForComplaints([1]);
});

test('a truncated result shows a notice', async () => {
  await writeComplaints(server, Array(260).fill({}));
  await launchApp();

  await pressControls('Complaints', 'Within 5 km');

  expect(await screen.findByText(TRUNCATION_NOTICE)).toBeOnTheScreen();
});

test('a dense geohash range uses the reads that the empty ranges leave', async () => {
  await writeComplaints(server, Array(120).fill({}));
  await launchApp();

  await pressControls('Complaints', 'Within 5 km');

  await screen.findByText('Complaint 1');
  expect(screen.queryByText(TRUNCATION_NOTICE)).toBeNull();
});

test('a truncated result still starts with the nearest complaint', async () => {
  // The south-west has the lower geohashes, so a limited query returns it first.
  const distantPosition = offsetPosition(DEFAULT_POSITION, {
    northMetres: -1500,
    eastMetres: -1500,
  });
  await writeComplaints(server, [
    ...Array(260).fill(distantPosition),
    DEFAULT_POSITION,
  ]);
  await launchApp();

  await pressControls('Complaints', 'Within 5 km');

  await screen.findByText(TRUNCATION_NOTICE);
  expect(listDisplayedComplaints().slice(0, 2)).toEqual([261, 1]);
});
