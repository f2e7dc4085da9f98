import type {RateCard} from '@/shared/api/generated/api.schemas';

export type CustomerParams = {
  Customers: {rateCardId: string; rateCardName: string} | undefined;
  CustomerProfile: {customerId: string};
  CustomerForm: {customerId?: string} | undefined;
  RateCards: undefined;
  /** `rateCard` is the version that the form edits. */
  RateCardForm: {rateCard: RateCard} | undefined;
};
