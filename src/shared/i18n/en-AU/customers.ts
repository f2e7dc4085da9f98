export const customers = {
  clientType: {individual: 'Individual', business: 'Business'},
  form: {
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
  },
} as const;

export const customerErrors = {
  rate_card_required: 'Choose a rate card for this business',
  rate_card_not_found: 'That rate card has been deleted. Choose another.',
  rate_card_in_use: 'Customers are on this rate card. Move them to another one first.',
} as const;
