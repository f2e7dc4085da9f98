interface RateTerms {
  baseFee: number;
  perKm: number;
  perItem: number;
  minCharge: number;
}

/** Returns the business rate in cents: distance to 0.1 km, and the total rounded half up to 10 cents. */
export function calculateRate(
  {baseFee, perKm, perItem, minCharge}: RateTerms,
  distanceKm: number,
  itemCount: number,
): number {
  // Tenths of a cent keep every term an integer, so the result is rounded only once.
  const subtotalTenths = 10 * (baseFee + perItem * itemCount) + perKm * Math.round(distanceKm * 10);
  return Math.round(Math.max(subtotalTenths, 10 * minCharge) / 100) * 10;
}
