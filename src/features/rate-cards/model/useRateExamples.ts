import {keepPreviousData, skipToken, useQuery, type UseQueryResult} from '@tanstack/react-query';
import type {RateExample} from '@/shared/api/generated/api.schemas';
import {listRateExamples} from '@/shared/api/generated/rate-cards';
import type {RateTerms} from './rateCardFormValues';

/** The result carries its terms, so that the previous one stays consistent while the next one loads. */
export function useRateExamples(
  terms: RateTerms | null,
): UseQueryResult<{terms: RateTerms; examples: RateExample[]}> {
  return useQuery({
    queryKey: ['rateExamples', terms],
    queryFn: terms
      ? async ({signal}) => ({terms, examples: (await listRateExamples(terms, {signal})).items})
      : skipToken,
    placeholderData: terms ? keepPreviousData : undefined,
    gcTime: 0,
  });
}
