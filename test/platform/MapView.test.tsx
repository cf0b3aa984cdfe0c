import { Ionicons } from '@react-native-vector-icons/ionicons/static';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { DEMO_SETTINGS } from '../../dev/seed/governorate';
import LocationPicker from '../../src/components/map/LocationPicker';
import MapView from '../../src/platform/native/views/MapView';
import type { MapViewProps } from '../../src/platform/views';
import { createAppWrapper } from '../fixtures/createAppWrapper';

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

test('"Use my location" moves the camera although the position is unchanged', async () => {
  const { device, wrapper } = createAppWrapper();
  device.views = { ...device.views, MapView };
  const animateToRegion = jest.fn();
  render(
    <LocationPicker
      settings={DEMO_SETTINGS}
      value={null}
      onChange={jest.fn()}
    />,
    { wrapper, createNodeMock: () => ({ animateToRegion }) },
  );
  const locateButton = await screen.findByLabelText('Use my location');
  fireEvent(screen.getByLabelText(/^Map\./), 'mapReady');
  animateToRegion.mockClear();

  await act(async () => fireEvent.press(locateButton));

  expect(animateToRegion).toHaveBeenCalledTimes(1);
});

test('draws the inner rings of the service area as holes', () => {
  const coordinates = [[[58, 23]], [[59, 24]]];

  render(<MapView {...PROPS} serviceArea={{ type: 'Polygon', coordinates }} />);

  expect(screen.root.findByProps({ tappable: false }).props).toMatchObject({
    coordinates: [{ latitude: 23, longitude: 58 }],
    holes: [[COORDINATE]],
  });
});

test('gives the pin a title, which screen readers announce', () => {
  render(<MapView {...PROPS} pinAccessibilityLabel="Chosen location" />);

  expect(screen.root.findByType('Marker').props.title).toBe('Chosen location');
});

describe('a marker', () => {
  function renderMarker(symbol) {
    const marker = {
      id: 'marker-1',
      accessibilityLabel: 'Pothole',
      description: 'Closed',
      symbol,
      color: '#334155',
      coordinates: REGION,
      onPress: jest.fn(),
    };
    render(<MapView {...PROPS} pin={undefined} markers={[marker]} />);
    return screen.root.findByType('Marker');
  }

  test('shows the size of a cluster', () => {
    expect(renderMarker({ clusterSize: 12 })).toHaveTextContent('12');
  });

  test('draws its icon on its exact colour', () => {
    const disc = renderMarker({ icon: 'lock-closed' }).findByType('View');

    expect(disc).toHaveStyle({ backgroundColor: '#334155' });
    expect(disc.findByType(Ionicons).props.name).toBe('lock-closed');
  });

  test('has a title and a description, which screen readers announce', () => {
    expect(renderMarker({ icon: 'lock-closed' }).props).toMatchObject({
      title: 'Pothole',
      description: 'Closed',
    });
  });
});
