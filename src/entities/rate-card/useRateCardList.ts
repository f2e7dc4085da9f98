import {useQuery, type UseQueryResult} from '@tanstack/react-query';
import type {RateCard} from '@/shared/api/generated/api.schemas';
import {listRateCards} from '@/shared/api/generated/rate-cards';

export function useRateCardList(): UseQueryResult<RateCard[]> {
  return useQuery({
    queryKey: ['rateCards'],
    queryFn: async ({signal}) => (await listRateCards({signal})).items,
    meta: {dependsOn: ['rateCards', 'customers'], isPersisted: true},
  });
}
