const numberFormat = new Intl.NumberFormat('en-GB');
const ORDINAL_SUFFIXES = ['th', 'st', 'nd', 'rd'];

/** "8,204" */
export function formatNumber(value: number): string {
  return numberFormat.format(value);
}

/** "+17", "−9" or "0" */
export function formatSignedNumber(value: number): string {
  if (value === 0) {
    return '0';
  }
  return `${value > 0 ? '+' : '−'}${formatNumber(Math.abs(value))}`;
}

/** "1st", "12th", "1,203rd" */
export function formatOrdinal(value: number): string {
  const isTeen = Math.floor(value / 10) % 10 === 1;
  return formatNumber(value) + (isTeen ? 'th' : (ORDINAL_SUFFIXES[value % 10] ?? 'th'));
}
