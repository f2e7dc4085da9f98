export const drivers = {
  search: 'Search name, mobile or rego',
  noVehicle: 'No vehicle',
  picker: {
    empty: 'No drivers to choose from. An administrator can add them under Drivers.',
    noMatch: 'No driver matches. Check the spelling.',
    more: 'Search to find the other {{count}}.',
  },
} as const;

export const driverErrors = {
  invalid_tfn: 'That isn’t a valid tax file number. Check each digit.',
  invalid_abn: 'That isn’t a valid ABN. Check each digit.',
  invalid_bsb: 'A BSB has 6 digits',
  invalid_bank_account: 'An account number has 5 to 10 digits',
  driver_has_work: 'This driver still has work. Reassign it first.',
} as const;
