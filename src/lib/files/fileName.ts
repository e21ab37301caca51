/** 60 code points take at most 240 of the 255 bytes that a file name may have. */
const MAX_STEM_LENGTH = 60;

/** Turns a record's name into a file name that is valid on every system. */
export function toFileName(name: string, extension: string): string {
  const words = name.replace(/[^\p{L}\p{M}\p{N}]+/gu, ' ').trim();
  const stem = Array.from(words).slice(0, MAX_STEM_LENGTH).join('').trim().replace(/ /g, '-');
  return `${stem || 'Romer'}.${extension}`;
}
