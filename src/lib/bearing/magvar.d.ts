declare module 'magvar' {
  export const MODEL_EPOCH: number;
  export const MODEL_VALID_UNTIL: number;
  /** Angles in degrees, rounded to 0.01; intensities in nT, rounded to 0.1. */
  export function calculateMagneticField(
    decimalYear: number,
    latitude: number,
    longitude: number,
    altitudeKm?: number,
  ): { declination: number; inclination: number; x: number; y: number; z: number; h: number; f: number };
}
