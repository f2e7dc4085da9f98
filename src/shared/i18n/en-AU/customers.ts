export const customers = {
  title: 'Customers',
  onRateCard: 'On {{rateCardName}}',
  add: 'Add customer',
  search: 'Search name, phone or email',
  emptyTitle: 'No customers yet',
  emptyMessage: 'Add one here, or while you make their first booking.',
  clientType: {all: 'All', individual: 'Individual', business: 'Business'},
  profile: {
    title: 'Customer',
    call: 'Call',
    message: 'Message',
    phone: 'Phone',
    email: 'Email',
    rateCard: 'Rate card',
    newBooking: 'New booking',
    history: 'Booking history',
    noBookingsTitle: 'No bookings yet',
    noBookingsMessage: 'Their bookings will be listed here.',
    counts: {total: 'Bookings', open: 'Open', delivered: 'Delivered', failed: 'Failed'},
  },
  form: {
    newTitle: 'New customer',
    editTitle: 'Edit customer',
    name: 'Name',
    nameRequired: 'Enter the customer’s name',
    phone: 'Phone',
    phoneHint: 'Only an Australian mobile gets SMS updates',
    email: 'Email (optional)',
    clientType: 'Client type',
    pricingHint: {
      individual: 'You enter the price of each booking',
      business: 'Bookings are priced from a rate card',
    },
    save: 'Save customer',
    saved: 'Customer saved',
  },
} as const;

export const customerErrors = {
  rate_card_required: 'Choose a rate card for this business',
  rate_card_not_found: 'That rate card has been deleted. Choose another.',
  rate_card_in_use: 'Customers are on this rate card. Move them to another one first.',
} as const;
