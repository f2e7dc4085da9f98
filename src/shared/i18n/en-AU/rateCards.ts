export const rateCards = {
  add: 'Add rate card',
  terms: '{{baseFee}} + {{perKm}}/km + {{perItem}}/item',
  minimumTerm: 'minimum {{minCharge}}',
  picker: {
    label: 'Rate card',
    title: 'Choose a rate card',
    subtitle: 'It prices this customer’s new bookings',
    emptyForAdmin: 'There are no rate cards yet. Add one, then choose it here.',
    emptyForDispatcher: 'There are no rate cards yet. Ask an administrator to add one.',
  },
} as const;
