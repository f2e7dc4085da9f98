export type CustomerParams = {
  Customers: undefined;
  CustomerProfile: {customerId: string};
  RateCards: undefined;
};
