declare module 'piexifjs' {
  export type Rational = [numerator: number, denominator: number];
  /** Values by tag number. */
  export type Directory = Record<number, string | number | number[] | Rational[]>;

  export const ImageIFD: Record<'Software' | 'Orientation', number>;
  export const ExifIFD: Record<'ExifVersion' | 'DateTimeOriginal', number>;
  export const GPSIFD: Record<`GPS${string}`, number>;

  /** Returns the content of an APP1 segment, one byte to a character. */
  export function dump(directories: { '0th': Directory; Exif: Directory; GPS: Directory }): string;
}
