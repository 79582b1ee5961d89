import { act, fireEvent, render, screen } from '@testing-library/react-native';
import MapView from 'react-native-maps';

import { GoogleMapView } from '../GoogleMapView';
import { isPointInBounds } from '../mapViewport';

jest.mock('react-native-maps', () => ({
  __esModule: true,
  default: class extends jest.requireActual('react').Component {
    fitToCoordinates = jest.fn();
    getMapBoundaries = jest.fn().mockResolvedValue({
      northEast: { latitude: 47, longitude: -121 },
      southWest: { latitude: 46, longitude: -122 },
    });
    render() {
      return null;
    }
  },
  Circle: 'Circle',
  Marker: 'Marker',
  Polyline: 'Polyline',
}));

const START_POINT = { lat: 46.5, lon: -121.5 };
const POSITION = { lat: 46.6, lon: -121.4, accuracy_m: 8 };

function renderMap(props = {}) {
  render(<GoogleMapView startPoint={START_POINT} {...props} />);
  const mapElement = screen.UNSAFE_getByType(MapView);
  const sendMapEvent = (name, ...args) => act(() => mapElement.props[name](...args));
  fireEvent(screen.root, 'layout', { nativeEvent: { layout: { height: 400 } } });
  sendMapEvent('onMapReady');
  return {
    fitToCoordinates: mapElement.instance.fitToCoordinates,
    sendMapEvent,
    panMap: () => sendMapEvent('onRegionChangeComplete', {}, { isGesture: true }),
    setProps: (changes) =>
      screen.rerenderAsync(<GoogleMapView startPoint={START_POINT} {...props} {...changes} />),
  };
}

it('shows about a kilometer around a single point', () => {
  const [coordinates] = renderMap().fitToCoordinates.mock.lastCall;
  const latitudes = coordinates.map(({ latitude }) => latitude);
  expect(Math.max(...latitudes) - Math.min(...latitudes)).toBeCloseTo(0.01, 3);
});

it('fits a new position', async () => {
  const { fitToCoordinates, setProps } = renderMap();
  await setProps({ lastPosition: POSITION });
  expect(fitToCoordinates.mock.lastCall[0]).toContainEqual({ latitude: 46.6, longitude: -121.4 });
});

it('keeps the viewport after the user has panned', async () => {
  const { fitToCoordinates, panMap, setProps } = renderMap();
  panMap();
  await setProps({ lastPosition: POSITION });
  expect(fitToCoordinates).toHaveBeenCalledTimes(1);
});

it.each([
  ['keeps the viewport for a selected point in view', { lat: 46.9, lon: -121.1 }, 1],
  ['moves the viewport to a selected point out of view', { lat: 39.7, lon: -105 }, 2],
])('%s', async (_name, startPoint, expectedFitCount) => {
  const { fitToCoordinates, panMap, setProps } = renderMap({ onSelectPoint: jest.fn() });
  panMap();
  await setProps({ startPoint });
  expect(fitToCoordinates).toHaveBeenCalledTimes(expectedFitCount);
});

it.each(['onPress', 'onPoiClick'])('selects the point of %s', (eventName) => {
  const onSelectPoint = jest.fn();
  const coordinate = { latitude: 46.6, longitude: -121.4 };
  renderMap({ onSelectPoint }).sendMapEvent(eventName, { nativeEvent: { coordinate } });
  expect(onSelectPoint).toHaveBeenCalledWith({ lat: 46.6, lon: -121.4 });
});

it('finds a point in bounds that cross the antimeridian', () => {
  const bounds = {
    northEast: { latitude: -16, longitude: -179 },
    southWest: { latitude: -17, longitude: 179 },
  };
  expect(isPointInBounds({ lat: -16.5, lon: 179.9 }, bounds)).toBe(true);
});
