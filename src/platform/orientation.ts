import * as Location from 'expo-location';
import { DeviceMotion, type DeviceMotionMeasurement, Magnetometer, MagnetometerUncalibrated } from 'expo-sensors';
import { Platform } from 'react-native';

import { toDegrees } from '../lib/geodesy';
import { type Attitude, createAttitude, type DeviceVector } from '../lib/orientation/attitude';
import type { OrientationReading } from '../lib/orientation/orientationReading';
import type { OrientationService } from '../services/orientation';

type Subscription = { remove: () => void };

const ATTITUDE_INTERVAL_MS = 33;
const FIELD_INTERVAL_MS = 100;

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

async function hasCompassSensors(): Promise<boolean> {
  // On iOS only the uncalibrated module asks for the magnetometer itself. Without one, the attitude has no north.
  const magnetometer = Platform.OS === 'ios' ? MagnetometerUncalibrated : Magnetometer;
  return (await DeviceMotion.isAvailableAsync()) && (await magnetometer.isAvailableAsync());
}

/** expo-location's heading is too coarse to show, but it is the only source of the calibration level. */
async function watchAccuracyLevel(onLevel: (level: number) => void): Promise<Subscription | null> {
  const { granted } = await Location.getForegroundPermissionsAsync();
  return granted ? Location.watchHeadingAsync(({ accuracy }) => onLevel(accuracy)) : null;
}

function startSensors(onReading: (reading: OrientationReading) => void): () => void {
  let magneticFieldUt: DeviceVector | null = null;
  let isAccuracyLow = false;

  DeviceMotion.setUpdateInterval(ATTITUDE_INTERVAL_MS);
  Magnetometer.setUpdateInterval(FIELD_INTERVAL_MS);
  const fieldSubscription = Magnetometer.addListener((field) => (magneticFieldUt = field));
  const motionSubscription = DeviceMotion.addListener(({ rotation }) => {
    const attitude = toAttitude(rotation);
    if (attitude) onReading({ attitude, magneticFieldUt, isAccuracyLow });
  });
  // The compass works without the level.
  const levelSubscription = watchAccuracyLevel((level) => (isAccuracyLow = isAccuracyLevelLow(level))).catch(
    () => null,
  );

  return () => {
    fieldSubscription.remove();
    motionSubscription.remove();
    void levelSubscription.then((subscription) => subscription?.remove());
  };
}

export function createOrientationService(): OrientationService {
  return {
    watchOrientation: (onReading, onUnavailable) => {
      const started = hasCompassSensors()
        .then((isAvailable) => (isAvailable ? startSensors(onReading) : onUnavailable()))
        .catch(onUnavailable);
      return () => void started.then((stopSensors) => stopSensors?.());
    },
  };
}
