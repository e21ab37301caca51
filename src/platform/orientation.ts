import * as Location from 'expo-location';
import {
  Accelerometer,
  DeviceMotion,
  type DeviceMotionMeasurement,
  Magnetometer,
  MagnetometerUncalibrated,
} from 'expo-sensors';
import { Platform } from 'react-native';

import { toDegrees } from '../lib/geodesy';
import { type Attitude, createAttitude, type DeviceVector } from '../lib/orientation/attitude';
import { createMagneticAttitude, smoothVector } from '../lib/orientation/magneticAttitude';
import type { OrientationReading } from '../lib/orientation/orientationReading';
import type { OrientationService } from '../services/orientation';

type Subscription = { remove: () => void };

/** `getField` returns the magnetometer's latest sample. */
type AttitudeSource = (
  onAttitude: (attitude: Attitude | null) => void,
  getField: () => DeviceVector | null,
) => Subscription;

const SAMPLE_INTERVAL_MS = 33;

/**
 * Both platforms report anticlockwise z-x′-y″ rotations in radians. At `alpha` 0 Android's top edge points to
 * magnetic north (`SensorManager.getOrientation`, with azimuth and pitch negated by expo-sensors), whereas iOS's
 * right edge does (`xMagneticNorthZVertical`), so its top edge points west.
 * Android omits `rotation` until the sensor's first event, and its pitch can be NaN when exactly upright.
 */
export function toAttitude(
  rotation: DeviceMotionMeasurement['rotation'] | undefined,
  platform = Platform.OS,
): Attitude | null {
  if (!rotation || !Number.isFinite(rotation.alpha + rotation.beta + rotation.gamma)) return null;
  return createAttitude({
    headingDeg: (platform === 'ios' ? 270 : 0) - toDegrees(rotation.alpha),
    pitchDeg: toDegrees(rotation.beta),
    rollDeg: toDegrees(rotation.gamma),
  });
}

/** Level 2 is Android's "medium", which is usable, but on iOS it means an error of 20° to 35°. */
export function isAccuracyLevelLow(level: number, platform = Platform.OS): boolean {
  return level < (platform === 'ios' ? 3 : 2);
}

const watchFusedAttitude: AttitudeSource = (onAttitude) => {
  DeviceMotion.setUpdateInterval(SAMPLE_INTERVAL_MS);
  return DeviceMotion.addListener(({ rotation }) => onAttitude(toAttitude(rotation)));
};

/** Android only: its accelerometer reads upwards at rest. Every iPhone has a gyroscope. */
const watchMagneticAttitude: AttitudeSource = (onAttitude, getField) => {
  let upward: DeviceVector | null = null;
  let field: DeviceVector | null = null;
  Accelerometer.setUpdateInterval(SAMPLE_INTERVAL_MS);
  return Accelerometer.addListener((acceleration) => {
    const fieldSample = getField();
    if (fieldSample === null) return;
    upward = smoothVector(upward, acceleration);
    field = smoothVector(field, fieldSample);
    onAttitude(createMagneticAttitude(upward, field));
  });
};

async function findAttitudeSource(): Promise<AttitudeSource | null> {
  // On iOS only the uncalibrated module asks for the magnetometer itself. Without one, the attitude has no north.
  const magnetometer = Platform.OS === 'ios' ? MagnetometerUncalibrated : Magnetometer;
  if (!(await magnetometer.isAvailableAsync())) return null;
  if (await DeviceMotion.isAvailableAsync()) return watchFusedAttitude;
  return Platform.OS === 'android' && (await Accelerometer.isAvailableAsync()) ? watchMagneticAttitude : null;
}

/** expo-location's heading is too coarse to show, but it is the only source of the calibration level. */
async function watchAccuracyLevel(onLevel: (level: number) => void): Promise<Subscription | null> {
  const { granted } = await Location.getForegroundPermissionsAsync();
  return granted ? Location.watchHeadingAsync(({ accuracy }) => onLevel(accuracy)) : null;
}

function startSensors(watchAttitude: AttitudeSource, onReading: (reading: OrientationReading) => void): () => void {
  let magneticFieldUt: DeviceVector | null = null;
  let isAccuracyLow = false;

  Magnetometer.setUpdateInterval(SAMPLE_INTERVAL_MS);
  const fieldSubscription = Magnetometer.addListener((field) => (magneticFieldUt = field));
  const attitudeSubscription = watchAttitude(
    (attitude) => attitude && onReading({ attitude, magneticFieldUt, isAccuracyLow }),
    () => magneticFieldUt,
  );
  // The compass works without the level.
  const levelSubscription = watchAccuracyLevel((level) => (isAccuracyLow = isAccuracyLevelLow(level))).catch(
    () => null,
  );

  return () => {
    fieldSubscription.remove();
    attitudeSubscription.remove();
    void levelSubscription.then((subscription) => subscription?.remove());
  };
}

export function createOrientationService(): OrientationService {
  return {
    watchOrientation: (onReading, onUnavailable) => {
      const started = findAttitudeSource()
        .then((source) => (source ? startSensors(source, onReading) : onUnavailable()))
        .catch(onUnavailable);
      return () => void started.then((stopSensors) => stopSensors?.());
    },
  };
}
