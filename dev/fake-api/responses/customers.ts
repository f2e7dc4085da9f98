import type {Customer, RateCard} from '@/shared/api/generated/api.schemas';

export function buildCustomer(overrides: Partial<Customer> = {}): Customer {
  return {
    id: 'customer-1',
    name: 'Linh Nguyen',
    phone: '+61491570006',
    email: null,
    isBusiness: false,
    rateCardId: null,
    rateCardName: null,
    updatedAt: '2027-01-12T00:00:00.000Z',
    ...overrides,
  };
}

export function buildRateCard(overrides: Partial<RateCard> = {}): RateCard {
  return {
    id: 'rate-card-1',
    name: 'Standard business',
    baseFee: 2000,
    perKm: 150,
    perItem: 500,
    minCharge: 0,
    customerCount: 0,
    updatedAt: '2027-01-12T00:00:00.000Z',
    ...overrides,
  };
}
