export type ByteUnit = 'kB' | 'MB' | 'GB';

export type DisplayByteSize = { value: number; unit: ByteUnit; fractionDigits: number };

/** Decimal units, as both platforms' storage settings use. Anything but 0 bytes is at least 1 kB. */
export function toDisplayByteSize(sizeBytes: number): DisplayByteSize {
  const kilobytes = Math.ceil(sizeBytes / 1e3);
  if (kilobytes < 1000) return { value: kilobytes, unit: 'kB', fractionDigits: 0 };

  const isGigabytes = Math.round(sizeBytes / 1e6) >= 1000;
  const value = sizeBytes / (isGigabytes ? 1e9 : 1e6);
  const fractionDigits = value < 9.95 ? 1 : 0;
  return { value: Number(value.toFixed(fractionDigits)), unit: isGigabytes ? 'GB' : 'MB', fractionDigits };
}
