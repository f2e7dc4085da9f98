import type {JobItem, JobType} from '../../src/features/bookings/fieldSchemas.ts';

export const ITEM_CATALOGUE: Record<JobType, Omit<JobItem, 'qty'>[]> = {
  parcel: [
    {description: 'Carton', weightKg: 8, volumeM3: 0.06},
    {description: 'Archive box', weightKg: 12, volumeM3: 0.04},
    {description: 'Satchel', weightKg: 2, volumeM3: 0.01},
  ],
  furniture: [
    {description: 'Three-seat sofa', weightKg: 62, volumeM3: 1.6},
    {description: 'Dining table', weightKg: 45, volumeM3: 1.1},
    {description: 'Queen mattress', weightKg: 38, volumeM3: 0.9},
    {description: 'Bookcase', weightKg: 29, volumeM3: 0.7},
  ],
  removal: [
    {description: 'Bedroom contents', weightKg: 260, volumeM3: 3.5},
    {description: 'Lounge room contents', weightKg: 310, volumeM3: 4.2},
  ],
  pallet: [
    {description: 'Standard pallet', weightKg: 240, volumeM3: 1.6},
    {description: 'Half pallet', weightKg: 120, volumeM3: 0.8},
  ],
};

export const MANUAL_PRICE_DOLLARS: Record<JobType, [min: number, max: number]> = {
  parcel: [25, 70],
  furniture: [110, 260],
  removal: [380, 890],
  pallet: [120, 240],
};

export const DRIVER_NOTES = [
  'Second floor, no lift',
  'Use the rear lane',
  'Call 20 minutes before arriving',
  'Loading dock closes at 15:00',
  'Gate code 4471',
  'Dog in the yard, ring first',
];
