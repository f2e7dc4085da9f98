/** The mobile numbers that ACMA reserves for fiction. */
export const FICTIONAL_MOBILES =
  `570006 570156 570157 570158 570159 570110 570313 570737 571266 571491 571804 572549 572665 572983 573770
  573087 574118 574632 575254 575789 576398 576801 577426 577644 578957 578148 578888 579212 579760 579455`
    .split(/\s+/)
    .map(digits => `+61491${digits}`);

export const DRIVER_NAMES = [
  "Jack O'Brien",
  'Mia Thompson',
  'Sione Fifita',
  'Aisha Khan',
  'Luca Romano',
  'Noah Williams',
  'Thanh Pham',
  'Zoe Katsaros',
  'Ravi Singh',
  'Hannah Lee',
  'Ali Rahimi',
  'Ben Clarke',
];

export const BUSINESS_NAMES = [
  'Harbour Office Supplies',
  'Wattle & Oak Interiors',
  'Coastline Cafes',
  'Banksia Books',
  'Inner West Cellars',
  'Southern Cross Medical',
  'Redgum Joinery',
  'Bluebottle Print Co',
  'Paperbark Nursery',
  'Lorikeet Lighting',
  'Sandstone Tiles',
  'Ironbark Fitness',
];

const GIVEN_NAMES = [
  'Linh',
  'Tom',
  'Amira',
  'Grace',
  'Oliver',
  'Sofia',
  'Arjun',
  'Chloe',
  'Mateo',
  'Isla',
  'Yusuf',
  'Ruby',
  'Kenji',
  'Tahlia',
  'Declan',
  'Mei',
  'Harvey',
];
const FAMILY_NAMES = [
  'Nguyễn',
  'Papadopoulos',
  'Haddad',
  'Wu',
  'Bennett',
  'Rossi',
  'Patel',
  'Murphy',
  'Silva',
  'Campbell',
  'Demir',
  'Walker',
  'Tanaka',
  'Simpson',
  "O'Connor",
  'Zhang',
  'Kowalski',
  'Fraser',
  'Tuala',
];

/** The lengths of the two lists are coprime, so no name repeats. */
export const HOUSEHOLD_NAMES = Array.from(
  {length: 180},
  (_value, index) =>
    `${GIVEN_NAMES[index % GIVEN_NAMES.length]} ${FAMILY_NAMES[index % FAMILY_NAMES.length]}`,
);
