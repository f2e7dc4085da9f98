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
} as const;
