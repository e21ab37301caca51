/** At four UTF-8 bytes a code point, the name stays under the 255-byte limit of both platforms. */
const MAX_TITLE_LENGTH = 60;

/** Keeps only the characters that are safe in a file name and in a URI on every platform. */
export function toFileName(title: string, extension: string): string {
  const words = title.replace(/[^\p{L}\p{M}\p{N}_-]+/gu, ' ').trim();
  return `${Array.from(words).slice(0, MAX_TITLE_LENGTH).join('').trim() || 'Romer'}.${extension}`;
}
