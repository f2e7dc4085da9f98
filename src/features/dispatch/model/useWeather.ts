import {keepPreviousData, useQuery, type UseQueryResult} from '@tanstack/react-query';
import type {LocalWeather} from '@/shared/api/generated/api.schemas';
import {getWeather} from '@/shared/api/generated/weather';
import {useServices} from '@/shared/services/useServices';

/** Returns the weather at the depot until the device's position is known. */
export function useWeather(): UseQueryResult<LocalWeather> {
  const {deviceLocation} = useServices();
  const {data: position = null} = useQuery({
    queryKey: ['devicePosition'],
    queryFn: deviceLocation.getApproximatePosition,
    // Read once a session, so that a denied permission is not requested again.
    staleTime: 'static',
  });
  return useQuery({
    queryKey: ['weather', position],
    queryFn: ({signal}) => getWeather({...position}, {signal}),
    placeholderData: keepPreviousData,
    meta: {dependsOn: ['company']},
  });
}
