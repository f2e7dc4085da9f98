import {act, render} from '@testing-library/react-native';
import {createRef} from 'react';
import type {MapCamera, MapMarker} from '@/shared/services/MapView';
import type {ColorScheme} from '@/shared/theme/palettes';
import {ColorSchemeContext} from '@/shared/theme/useTheme';
import {Marker, nativeMap} from '../../../test/fakeReactNativeMaps';
import {GoogleMapView} from './GoogleMapView';

jest.mock('react-native-maps', () => jest.requireActual('../../../test/fakeReactNativeMaps'));

const SYDNEY = {lat: -33.88, lng: 151.19};
const PADDING = {top: 36, right: 80, bottom: 36, left: 36};
const marker: MapMarker = {
  id: 'van',
  position: SYDNEY,
  accessibilityLabel: 'CX81LM',
  content: <></>,
  appearanceKey: 'online',
};
const camera = createRef<MapCamera>();
const onReady = jest.fn();

function createMap(markers: MapMarker[] = [], colorScheme: ColorScheme = 'light') {
  return (
    <ColorSchemeContext value={colorScheme}>
      <GoogleMapView
        ref={camera}
        mapType="satellite"
        initialCentre={SYDNEY}
        markers={markers}
        paths={[]}
        bottomInset={0}
        onReady={onReady}
      />
    </ColorSchemeContext>
  );
}

function getMapProps() {
  return nativeMap.onRender.mock.lastCall[0];
}

beforeEach(() => jest.clearAllMocks());
afterEach(() => jest.useRealTimers());

it('shows labelled satellite imagery from Google', async () => {
  await render(createMap());

  expect(getMapProps()).toMatchObject({provider: 'google', mapType: 'hybrid'});
});

it('reports ready only once the map has a size', async () => {
  await render(createMap());

  await act(() => getMapProps().onMapReady());
  expect(onReady).not.toHaveBeenCalled();

  await act(() => getMapProps().onLayout({nativeEvent: {layout: {height: 300}}}));
  expect(onReady).toHaveBeenCalledTimes(1);
});

it('fits a single point with its surrounding streets', async () => {
  await render(createMap());

  camera.current?.fitTo([SYDNEY], PADDING);

  expect(nativeMap.fitToCoordinates).toHaveBeenCalledWith(
    [
      {latitude: expect.closeTo(-33.884, 5), longitude: expect.closeTo(151.186, 5)},
      {latitude: expect.closeTo(-33.876, 5), longitude: expect.closeTo(151.194, 5)},
    ],
    {edgePadding: PADDING, animated: false},
  );
});

it('zooms from the current level', async () => {
  nativeMap.getCamera.mockResolvedValue({zoom: 12});
  await render(createMap());

  await act(() => camera.current?.zoomBy(-1));

  expect(nativeMap.animateCamera).toHaveBeenCalledWith({zoom: 11}, expect.anything());
});

it('does not zoom if the camera cannot be read', async () => {
  nativeMap.getCamera.mockRejectedValue(new Error('View not found'));
  await render(createMap());

  await act(() => camera.current?.zoomBy(1));

  expect(nativeMap.animateCamera).not.toHaveBeenCalled();
});

it('creates a dark map at the same region when the colour scheme changes', async () => {
  const region = {latitude: -33.8, longitude: 151, latitudeDelta: 0.01, longitudeDelta: 0.01};
  const {rerender} = await render(createMap());
  await act(() => getMapProps().onRegionChangeComplete(region));

  await rerender(createMap([], 'dark'));

  expect(nativeMap.onMount).toHaveBeenCalledTimes(2);
  expect(getMapProps()).toMatchObject({userInterfaceStyle: 'dark', initialRegion: region});
});

it.each([
  [{position: {lat: -33.9, lng: 151.2}}, false],
  [{appearanceKey: 'offline'}, true],
])('after the marker change %o, tracksViewChanges is %s', async (change, expectedValue) => {
  jest.useFakeTimers();
  const {rerender} = await render(createMap([marker]));
  await act(() => jest.runOnlyPendingTimers());

  await rerender(createMap([{...marker, ...change}]));

  expect(Marker.mock.lastCall[0].tracksViewChanges).toBe(expectedValue);
});
