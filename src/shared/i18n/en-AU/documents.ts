export const documents = {
  runSheet: {
    title: 'Run sheet',
    exportTitle: 'Export run sheet',
    formats: {
      pdf: {name: 'PDF', description: 'To print, with space for signatures'},
      xlsx: {name: 'Excel', description: 'One row per stop, in order'},
    },
  },
} as const;

export const documentErrors = {
  labels_not_enabled: 'Shipping labels are off for this booking. Edit it to turn them on.',
  too_many_labels: 'A booking can have at most 500 labels. Split it into smaller bookings.',
} as const;
