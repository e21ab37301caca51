import { readFileSync } from 'node:fs';

import { computeDistanceM } from '../../../src/lib/geodesy';
import { type Capture, getPhotoMetadata, type PhotoMetadata } from '../../../src/lib/gridCamera/capture';
import { insertExif } from '../../../src/lib/gridCamera/exif';
import { createFix } from '../../fakes/location';
import { isExifToolSkipped, readExifTags } from '../../support/exifTool';

const JPEG = new Uint8Array(readFileSync('test/fixtures/gridCamera/gray.jpg'));
const TAKEN_AT = Date.parse('2027-06-14T15:30:07Z');

function readBack(metadata: Partial<PhotoMetadata>) {
  return readExifTags(insertExif(JPEG, { takenAt: TAKEN_AT, fix: null, trueHeadingDeg: null, ...metadata }));
}

const describeWithExifTool = isExifToolSkipped ? describe.skip : describe;

describeWithExifTool('as ExifTool reads it', () => {
  it.each([
    ['north-east', 59.913868, 10.752245],
    ['north-west', 38.8895, -77.0353],
    ['south-east', -33.856784, 151.215297],
    ['south-west', -54.801912, -68.302951],
    ['within a degree south-west of 0°, 0°', -0.25, -0.000123],
    ['just short of a whole degree', 11.9999999999, -179.9999999999],
  ])('holds a position %s within 1 cm', (_name, latitude, longitude) => {
    const tags = readBack({ fix: createFix({ position: { latitude, longitude } }) });
    const position = { latitude: Number(tags.GPSLatitude), longitude: Number(tags.GPSLongitude) };
    expect(computeDistanceM(position, { latitude, longitude })).toBeLessThan(0.01);
  });

  it('holds an altitude below sea level', () => {
    expect(readBack({ fix: createFix({ altitude: { heightM: -412.5, reference: 'seaLevel' } }) }).GPSAltitude).toBe(
      -412.5,
    );
  });

  it('holds the time of the fix in UTC', () => {
    expect(readBack({ fix: createFix({ timeMs: TAKEN_AT }) }).GPSDateTime).toBe('2027:06:14 15:30:07Z');
  });

  it('holds the heading from true north', () => {
    expect(readBack({ trueHeadingDeg: 104.25 })).toMatchObject({ GPSImgDirection: 104.25, GPSImgDirectionRef: 'T' });
  });

  it('holds no position without a fix', () => {
    expect(readBack({})).not.toHaveProperty('GPSLatitude');
  });

  it('keeps the picture readable', () => {
    expect(readBack({ fix: createFix({}) })).toMatchObject({ ImageWidth: 24, ImageHeight: 32 });
  });
});

it('refuses bytes that are not a JPEG', () => {
  expect(() => insertExif(new Uint8Array(4), { takenAt: 0, fix: null, trueHeadingDeg: null })).toThrow('SOI');
});

describe('getPhotoMetadata', () => {
  const capture: Capture = {
    takenAt: TAKEN_AT,
    fix: createFix({}),
    locationStatus: 'fresh',
    magneticHeadingDeg: 100,
    isCompassCalibrated: true,
  };

  it.each(['stale', 'approximate', 'denied'] as const)(
    'omits the position when the location is %s',
    (locationStatus) => {
      expect(getPhotoMetadata({ ...capture, locationStatus }).fix).toBeNull();
    },
  );

  it('omits the heading of an uncalibrated compass', () => {
    expect(getPhotoMetadata({ ...capture, isCompassCalibrated: false }).trueHeadingDeg).toBeNull();
  });

  it('adds the declination, about 15° E in Seattle', () => {
    const fix = createFix({ position: { latitude: 47.6, longitude: -122.3 } });
    expect(getPhotoMetadata({ ...capture, fix }).trueHeadingDeg).toBeCloseTo(115, 0);
  });
});
