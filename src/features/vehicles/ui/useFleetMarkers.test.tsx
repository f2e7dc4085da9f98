import {act, renderHook} from '@testing-library/react-native';
import {buildVehicle} from '../../../../dev/fake-api/responses/fleet';
import {storePings} from '../model/liveVehicleStore';
import {useFleetMarkers} from './useFleetMarkers';

it('replaces only the marker of the vehicle that pinged', async () => {
  const vehicles = [buildVehicle({id: 'moving'}), buildVehicle({id: 'parked'})];
  const position = {lat: -33.8, lng: 151.1, at: '2027-01-12T00:01:00.000Z'};
  const {result} = await renderHook(() => useFleetMarkers(vehicles, null));
  const [, parkedMarker] = result.current;

  await act(() =>
    storePings([
      {
        vehicleId: 'moving',
        online: true,
        lastPingAt: position.at,
        position,
        speedKmh: 40,
        batteryPct: 50,
      },
    ]),
  );

  expect(result.current[0]?.position).toBe(position);
  expect(result.current[1]).toBe(parkedMarker);
});
