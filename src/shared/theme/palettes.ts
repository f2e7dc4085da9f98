export type Tone =
  'primary' | 'warning' | 'information' | 'transit' | 'success' | 'danger' | 'neutral';

interface ToneColors {
  text: string;
  fill: string;
  chart: string;
}

const brandColors = {
  accent: '#D4F25A',
  onAccent: '#0A3D4A',
  headerText: '#FFFFFF',
  headerTextSecondary: '#A9CBD3',
  headerSurface: 'rgba(255, 255, 255, 0.1)',
  headerTrack: 'rgba(255, 255, 255, 0.22)',
  badge: '#C92A36',
  onBadge: '#FFFFFF',
  switchThumb: '#FFFFFF',
  scrim: '#000000',
  heatmap: '#2BA3BD',
  focusRing: 'rgba(98, 198, 218, 0.22)',
};

const lightPalette = {
  ...brandColors,
  headerBackground: '#0A3D4A',
  primary: '#0B6478',
  onPrimary: '#FFFFFF',
  /** A tile drawn on a `primary` background. */
  onPrimarySurface: 'rgba(255, 255, 255, 0.18)',
  primaryContainer: '#DFEFF2',
  screenBackground: '#F2F5F7',
  cardBackground: '#FFFFFF',
  surfaceVariant: '#E7EDF0',
  selectedSegment: '#FFFFFF',
  outline: '#DCE4E8',
  fieldOutline: '#C6D1D7',
  controlOutline: '#84949F',
  textPrimary: '#14242C',
  textSecondary: '#586874',
  inverseSurface: '#14242C',
  onInverseSurface: '#FFFFFF',
  cardShadow: '0 2px 8px rgba(20, 36, 44, 0.05)',
  floatingShadow: '0 4px 14px rgba(20, 36, 44, 0.22)',
  /** Distinguishes routes on a map, and chart categories that have no status colour. */
  series: ['#4C86F0', '#9168E8', '#2BAA6A', '#E8822E', '#D9529C', '#14A3B8', '#8A9A1B', '#A5673F'],
  tones: {
    primary: {text: '#0B6478', fill: '#DFEFF2', chart: '#0B6478'},
    warning: {text: '#8A5200', fill: '#FFF0D1', chart: '#F2B036'},
    information: {text: '#1D55C2', fill: '#E2ECFF', chart: '#4C86F0'},
    transit: {text: '#6636C4', fill: '#EEE6FF', chart: '#9168E8'},
    success: {text: '#12703C', fill: '#DCF5E5', chart: '#2BAA6A'},
    danger: {text: '#B9242F', fill: '#FDE4E5', chart: '#E8555E'},
    neutral: {text: '#586874', fill: '#E7EDF0', chart: '#A5B2BA'},
  } satisfies Record<Tone, ToneColors>,
};

export type Palette = typeof lightPalette;

const darkPalette: Palette = {
  ...brandColors,
  headerBackground: '#0B2C35',
  primary: '#62C6DA',
  onPrimary: '#06232B',
  onPrimarySurface: 'rgba(6, 35, 43, 0.14)',
  primaryContainer: '#12343D',
  screenBackground: '#0B1216',
  cardBackground: '#152027',
  surfaceVariant: '#1D2A32',
  selectedSegment: '#33454F',
  outline: '#27363F',
  fieldOutline: '#40525D',
  controlOutline: '#64767F',
  textPrimary: '#EEF3F5',
  textSecondary: '#98A9B3',
  inverseSurface: '#2F414B',
  onInverseSurface: '#FFFFFF',
  cardShadow: '0 2px 8px rgba(0, 0, 0, 0.2)',
  floatingShadow: '0 4px 14px rgba(0, 0, 0, 0.5)',
  series: lightPalette.series,
  tones: {
    primary: {text: '#62C6DA', fill: '#12343D', chart: '#62C6DA'},
    warning: {text: '#FFC966', fill: '#3A2C10', chart: '#F2B036'},
    information: {text: '#93B9FF', fill: '#172A4D', chart: '#4C86F0'},
    transit: {text: '#C4A9FF', fill: '#2B2050', chart: '#9168E8'},
    success: {text: '#74DB9C', fill: '#11331F', chart: '#2BAA6A'},
    danger: {text: '#FF9BA1', fill: '#41191D', chart: '#E8555E'},
    neutral: {text: '#98A9B3', fill: '#1D2A32', chart: '#A5B2BA'},
  },
};

export const palettes = {light: lightPalette, dark: darkPalette};

export type ColorScheme = keyof typeof palettes;
