const DECIMAL_PATTERN = /^(?=.*\d)(\d*|[1-9]\d{0,2}(,\d{3})+)(\.\d*)?$/;

const numberFormats = new Map<string, Intl.NumberFormat>();

/** Formats `value` with thousands separators, as in 1,500 or 14.2. */
export function formatNumber(
  value: number,
  maximumFractionDigits = 0,
  minimumFractionDigits = 0,
): string {
  // Constructing a format is slow on Hermes.
  const key = `${minimumFractionDigits}-${maximumFractionDigits}`;
  const format =
    numberFormats.get(key) ??
    new Intl.NumberFormat('en-AU', {minimumFractionDigits, maximumFractionDigits});
  numberFormats.set(key, format);
  return format.format(value);
}

export function formatDistance(distanceKm: number): string {
  return `${formatNumber(distanceKm, 1, 1)} km`;
}

export function formatVolume(volumeM3: number): string {
  return `${formatNumber(volumeM3, volumeM3 < 1 ? 3 : 1)} m³`;
}

export function formatWeight(weightKg: number): string {
  return `${formatNumber(weightKg, weightKg < 100 ? 1 : 0)} kg`;
}

/** Parses a non-negative number such as 45, .5 or 1,250.5. Returns null otherwise, as for the ambiguous 1,25. */
export function parseDecimal(text: string): number | null {
  const trimmedText = text.trim();
  return DECIMAL_PATTERN.test(trimmedText) ? Number(trimmedText.replaceAll(',', '')) : null;
}
