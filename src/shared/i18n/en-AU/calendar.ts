export const calendar = {
  title: 'Calendar',
  previousMonth: 'Previous month',
  nextMonth: 'Next month',
  day: '{{date}}, {{bookings}}',
  statusCount: '{{bookingCount}} {{status}}',
  deliveryCount_one: '{{count}} delivery',
  deliveryCount_other: '{{count, number}} deliveries',
  collectionCount_one: '{{count}} collection',
  collectionCount_other: '{{count, number}} collections',
} as const;
