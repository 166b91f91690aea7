const BYTES_PER_KILOBYTE = 1024;
export const BYTES_PER_MEGABYTE = 1024 * 1024;

/** Formats a row, position, pattern or sample number: `7` gives `07`. */
export function formatTwoDigits(value: number): string {
  return String(value).padStart(2, '0');
}

export function formatHex(value: number, digitCount: number): string {
  return value.toString(16).toUpperCase().padStart(digitCount, '0');
}

/** `41436` gives `41,436`. */
export function formatInteger(value: number): string {
  return String(value).replace(/\B(?=(\d{3})+$)/g, ',');
}

/** `3` gives `+3`, `0` gives `0`. */
export function formatSigned(value: number): string {
  return value > 0 ? `+${value}` : String(value);
}

/** `(1, 'pattern')` gives `1 pattern`, `(8, 'pattern')` gives `8 patterns`. */
export function formatCount(count: number, noun: string): string {
  return `${formatInteger(count)} ${noun}${count === 1 ? '' : 's'}`;
}

/** `161.4` gives `2:41`. */
export function formatDuration(seconds: number): string {
  const wholeSeconds = Math.floor(seconds);
  return `${Math.floor(wholeSeconds / 60)}:${formatTwoDigits(wholeSeconds % 60)}`;
}

/** Gives `640 B`, `101 KB` or `3.9 MB`. */
export function formatFileSize(byteCount: number): string {
  if (byteCount < BYTES_PER_KILOBYTE) return `${byteCount} B`;
  if (byteCount < BYTES_PER_MEGABYTE) return `${Math.round(byteCount / BYTES_PER_KILOBYTE)} KB`;
  return `${Number((byteCount / BYTES_PER_MEGABYTE).toFixed(1))} MB`;
}
