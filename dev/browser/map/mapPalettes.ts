export const mapPalettes = {
  light: {
    land: '#EDEFEA',
    water: '#B7DBE8',
    park: '#D3E7CB',
    street: '#FFFFFF',
    mainRoad: '#FBE3A8',
    motorway: '#F6C876',
    label: '#66757E',
  },
  dark: {
    land: '#1A242B',
    water: '#0A1822',
    park: '#18302A',
    street: '#2A3740',
    mainRoad: '#4B4A3B',
    motorway: '#6A5C38',
    label: '#93A3AD',
  },
  satellite: {
    land: '#59604F',
    water: '#14344A',
    park: '#37552F',
    street: '#83867A',
    mainRoad: '#B5AE97',
    motorway: '#D6BE84',
    label: '#FFFFFF',
  },
};

export type MapPalette = typeof mapPalettes.light;
