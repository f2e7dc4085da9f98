export const bookingForm = {
  address: {
    placeholder: 'Number, street and suburb',
    change: 'Changes the address',
    clear: 'Clear {{label}}',
    useCount_one: 'Used once',
    useCount_other: 'Used {{count}} times',
    approximate: 'Approximate',
    approximateHint: 'Approximate: the pin is at the nearest known number.',
    noMatch: 'No address matches. Check the spelling, or try just the number and street.',
  },
} as const;

export const bookingFormErrors = {
  addresses_not_imported: 'The address list hasn’t been loaded yet. Tell your administrator.',
  customer_not_found: 'That customer no longer exists. Choose another.',
  warehouse_not_set:
    'There’s no warehouse address yet. An administrator adds it in Company details.',
  window_too_short: 'End the window at least 30 minutes after it starts',
  rate_too_high: 'This rate is over $1,000,000. Check the items and the rate card.',
  booking_final: 'This booking is finished, so only its notes and a manual price can change.',
  booking_in_transit: 'This booking is in transit, so its date can’t change.',
} as const;
