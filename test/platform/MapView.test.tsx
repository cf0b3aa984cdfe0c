import { fireEvent, render, screen } from '@testing-library/react-native';
import MapView from '../../src/platform/native/views/MapView';
import type { MapViewProps } from '../../src/platform/views';

jest.mock('react-native-maps', () => ({
  __esModule: true,
  default: 'NativeMap',
  Marker: 'Marker',
  Polygon: 'Polygon',
  PROVIDER_GOOGLE: 'google',
}));

const REGION = { lat: 23, lng: 58, latDelta: 0.1, lngDelta: 0.2 };
const PROPS: MapViewProps = {
  accessibilityLabel: 'Map',
  isInteractive: true,
  region: REGION,
  pin: { lat: 23, lng: 58 },
};
const COORDINATE = { latitude: 24, longitude: 59 };

function renderReadyMap(): jest.Mock {
  const animateToRegion = jest.fn();
  render(<MapView {...PROPS} />, {
    createNodeMock: () => ({ animateToRegion }),
  });
  fireEvent(screen.getByLabelText('Map'), 'mapReady');
  return animateToRegion.mockClear();
}

test.each(['press', 'poiClick'])('moves the pin on %s', eventName => {
  const onPinChange = jest.fn();
  render(<MapView {...PROPS} onPinChange={onPinChange} />);

  fireEvent(screen.getByLabelText('Map'), eventName, {
    nativeEvent: { coordinate: COORDINATE },
  });

  expect(onPinChange).toHaveBeenCalledWith({ lat: 24, lng: 59 });
});

test('moves the pin after a drag', () => {
  const onPinChange = jest.fn();
  render(<MapView {...PROPS} onPinChange={onPinChange} />);

  fireEvent(screen.root.findByProps({ draggable: true }), 'dragEnd', {
    nativeEvent: { coordinate: COORDINATE },
  });

  expect(onPinChange).toHaveBeenCalledWith({ lat: 24, lng: 59 });
});

test('does not move the pin on a marker press', () => {
  const onPinChange = jest.fn();
  render(<MapView {...PROPS} onPinChange={onPinChange} />);

  fireEvent.press(screen.getByLabelText('Map'), {
    nativeEvent: { coordinate: COORDINATE, action: 'marker-press' },
  });

  expect(onPinChange).not.toHaveBeenCalled();
});

test('moves the camera when a region value changes', () => {
  const animateToRegion = renderReadyMap();

  screen.rerender(<MapView {...PROPS} region={{ ...REGION, lat: 25 }} />);

  expect(animateToRegion).toHaveBeenCalledWith({
    latitude: 25,
    longitude: 58,
    latitudeDelta: 0.1,
    longitudeDelta: 0.2,
  });
});

test('does not move the camera for an equal region object', () => {
  const animateToRegion = renderReadyMap();

  screen.rerender(<MapView {...PROPS} region={{ ...REGION }} />);

  expect(animateToRegion).not.toHaveBeenCalled();
});

test('draws the inner rings of the service area as holes', () => {
  const coordinates = [[[58, 23]], [[59, 24]]];

  render(<MapView {...PROPS} serviceArea={{ type: 'Polygon', coordinates }} />);

  expect(screen.root.findByProps({ tappable: false }).props).toMatchObject({
    coordinates: [{ latitude: 23, longitude: 58 }],
    holes: [[COORDINATE]],
  });
});

test('shows the size of a cluster', () => {
  const cluster = {
    id: 'cluster-1',
    accessibilityLabel: 'Cluster',
    clusterSize: 12,
    color: 'red',
    coordinates: REGION,
    onPress: jest.fn(),
  };

  render(<MapView {...PROPS} markers={[cluster]} />);

  expect(screen.getByLabelText('Cluster')).toHaveTextContent('12');
});
