// Written without Intl, whose compact notation and sign display Hermes lacks on iOS.

export function priceDecimals(price: number): number {
  return Math.abs(price) < 1 ? 4 : 2;
}

export function roundTo(value: number, decimals: number): number {
  const scale = 10 ** decimals;
  return Math.round(value * scale) / scale;
}

/** Cents, or four decimals under $1; never rounded down to zero. */
export function roundPrice(price: number): number {
  return roundTo(price, priceDecimals(price)) || price;
}

/** "1,234.50" or "0.4563". */
export function formatPrice(price: number, decimals = priceDecimals(price)): string {
  const text = price.toFixed(decimals);
  return Math.abs(price) < 999 ? text : text.replace(/^-?\d+/, (whole) => whole.replace(/\B(?=(\d{3})+$)/g, ','));
}

export function formatDollars(price: number): string {
  return `$${formatPrice(price)}`;
}

/** "+1.25" or "-0.40"; no sign on what rounds to zero. */
export function formatSigned(value: number, decimals: number): string {
  const rounded = roundTo(value, decimals);
  return (rounded > 0 ? '+' : rounded < 0 ? '-' : '') + formatPrice(Math.abs(rounded), decimals);
}

/** A fraction as "+1.25%". */
export function formatMove(fraction: number, decimals = 2): string {
  return `${formatSigned(fraction * 100, decimals)}%`;
}

/** A probability as "57%". */
export function formatChance(fraction: number): string {
  return `${Math.round(fraction * 100)}%`;
}

/** "39.48M". */
export function formatVolume(volume: number): string {
  if (volume >= 999_995_000) return `${roundTo(volume / 1e9, 2)}B`;
  if (volume >= 999_950) return `${roundTo(volume / 1e6, 2)}M`;
  if (volume >= 1000) return `${roundTo(volume / 1e3, 1)}K`;
  return String(Math.round(volume));
}

/** "1 candle", "3 candles". */
export function countOf(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatPrice(count, 0)} ${count === 1 ? singular : plural}`;
}
