export type CustomerParams = {
  Customers: {rateCardId: string; rateCardName: string} | undefined;
  CustomerProfile: {customerId: string};
  CustomerForm: {customerId?: string} | undefined;
  RateCards: undefined;
  RateCardForm: {rateCardId?: string} | undefined;
};
