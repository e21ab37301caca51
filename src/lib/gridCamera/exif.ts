/** Writes a photo's time, position and heading as Exif 2.31 (CIPA DC-008). */
import { type Directory, dump, ExifIFD, GPSIFD, ImageIFD, type Rational } from 'piexifjs';

import { getSeaLevelAltitudeM } from '../altitude/altitudes';
import type { Fix } from '../location/fix';
import { getDeviceUtcOffsetMinutes } from '../time/dateTimeGroup';
import { MINUTE_MS } from '../time/durations';
import type { PhotoMetadata } from './capture';

const START_OF_IMAGE = [0xff, 0xd8];
const APP1_MARKER = [0xff, 0xe1];
const UPRIGHT_ORIENTATION = 1;
/** 0.3 mm. The 0.01″ of piexifjs's own helper is 0.3 m, which often changes the last digit of a grid. */
const STEPS_PER_ARCSECOND = 100_000;

function toHundredths(value: number): Rational {
  return [Math.round(value * 100), 100];
}

function toDegreesMinutesSeconds(angleDeg: number): Rational[] {
  const stepsPerMinute = 60 * STEPS_PER_ARCSECOND;
  const stepCount = Math.round(Math.abs(angleDeg) * 60 * stepsPerMinute);
  const minuteCount = Math.floor(stepCount / stepsPerMinute);
  return [
    [Math.floor(minuteCount / 60), 1],
    [minuteCount % 60, 1],
    [stepCount % stepsPerMinute, STEPS_PER_ARCSECOND],
  ];
}

/** The UTC fields of `timeMs`, such as "2027:06:14" and "15:30:00". */
function formatExifTime(timeMs: number): { date: string; time: string } {
  const isoText = new Date(timeMs).toISOString();
  return { date: isoText.slice(0, 10).replace(/-/g, ':'), time: isoText.slice(11, 19) };
}

function createPositionTags(fix: Fix): Directory {
  const { latitude, longitude } = fix.position;
  const { date, time } = formatExifTime(fix.timeMs);
  const altitudeM = getSeaLevelAltitudeM(fix);
  return {
    [GPSIFD.GPSLatitudeRef]: latitude < 0 ? 'S' : 'N',
    [GPSIFD.GPSLatitude]: toDegreesMinutesSeconds(latitude),
    [GPSIFD.GPSLongitudeRef]: longitude < 0 ? 'W' : 'E',
    [GPSIFD.GPSLongitude]: toDegreesMinutesSeconds(longitude),
    [GPSIFD.GPSMapDatum]: 'WGS-84',
    [GPSIFD.GPSHPositioningError]: toHundredths(fix.accuracyM),
    [GPSIFD.GPSDateStamp]: date,
    [GPSIFD.GPSTimeStamp]: time.split(':').map((field): Rational => [Number(field), 1]),
    ...(altitudeM !== null && {
      [GPSIFD.GPSAltitudeRef]: altitudeM < 0 ? 1 : 0,
      [GPSIFD.GPSAltitude]: toHundredths(Math.abs(altitudeM)),
    }),
  };
}

function createGpsTags({ fix, trueHeadingDeg }: PhotoMetadata): Directory {
  return {
    [GPSIFD.GPSVersionID]: [2, 3, 0, 0],
    ...(fix && createPositionTags(fix)),
    ...(trueHeadingDeg !== null && {
      [GPSIFD.GPSImgDirectionRef]: 'T',
      // The tag's range ends at 359.99.
      [GPSIFD.GPSImgDirection]: [Math.round(trueHeadingDeg * 100) % 36_000, 100],
    }),
  };
}

function createExifSegment(metadata: PhotoMetadata): number[] {
  const localTime = formatExifTime(metadata.takenAt + getDeviceUtcOffsetMinutes(metadata.takenAt) * MINUTE_MS);
  const content = dump({
    '0th': { [ImageIFD.Software]: 'Romer', [ImageIFD.Orientation]: UPRIGHT_ORIENTATION },
    Exif: { [ExifIFD.ExifVersion]: '0231', [ExifIFD.DateTimeOriginal]: `${localTime.date} ${localTime.time}` },
    GPS: createGpsTags(metadata),
  });
  const lengthBytes = content.length + 2;
  return [...APP1_MARKER, lengthBytes >> 8, lengthBytes & 0xff, ...Array.from(content, (byte) => byte.charCodeAt(0))];
}

/** `jpeg` must have no EXIF. The bytes are spliced here because piexifjs's `insert` needs the whole photo as a string. */
export function insertExif(jpeg: Uint8Array, metadata: PhotoMetadata): Uint8Array {
  if (START_OF_IMAGE.some((byte, index) => jpeg[index] !== byte)) throw new Error('jpeg lacks the SOI marker.');
  const header = [...START_OF_IMAGE, ...createExifSegment(metadata)];
  const body = jpeg.subarray(START_OF_IMAGE.length);
  const result = new Uint8Array(header.length + body.length);
  result.set(header);
  result.set(body, header.length);
  return result;
}
