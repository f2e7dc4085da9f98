export const PALETTE = {
  brand: '#0A3D4A',
  onBrand: '#FFFFFF',
  text: '#14242C',
  secondaryText: '#586874',
  surface: '#F2F5F7',
  outline: '#C5D0D6',
  warningText: '#8A5200',
  warningFill: '#FFF0D1',
  dangerText: '#B9242F',
};
