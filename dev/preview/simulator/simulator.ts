import { createStore } from 'zustand/vanilla';

/** `denied` can be requested again; `blocked` can only be changed in the system settings. */
export type SimulatedPermission = 'undetermined' | 'granted' | 'denied' | 'blocked';

export type PermissionName =
  'locationPermission' | 'cameraPermission' | 'microphonePermission' | 'notificationPermission';

/** Output that a phone presents outside the app, such as speech, a notification or the share sheet. */
export type DeviceEvent = { source: string; text: string; downloadUrl?: string; fileName?: string };

export type SimulatorState = {
  position: { latitude: number; longitude: number };
  /** Above mean sea level. */
  altitudeM: number;
  accuracyM: number;
  speedMps: number;
  /** Direction of travel from true north. */
  courseDeg: number;
  /** Direction of the phone from magnetic north. */
  headingDeg: number;
  /** 0 when the phone lies flat, 90 when it is upright. */
  pitchDeg: number;
  rollDeg: number;
  headingAccuracy: 'high' | 'low' | 'unavailable';
  /** `searching` produces no fixes; `off` means that location services are disabled. */
  gps: 'on' | 'searching' | 'off';
  locationPermission: SimulatedPermission | 'approximate';
  cameraPermission: SimulatedPermission;
  microphonePermission: SimulatedPermission;
  notificationPermission: SimulatedPermission;
  isOnline: boolean;
  /** Makes the directory picker find nothing, and ends access to a picked directory, when false. */
  hasCloudStorage: boolean;
  isInForeground: boolean;
  /** Makes database and file writes fail. */
  isStorageFull: boolean;
  /** Makes opening the database fail. */
  isDatabaseBroken: boolean;
  clockOffsetMs: number;
  /** A BCP 47 language tag. */
  systemLanguage: string;
  textScale: number;
  /** Oldest first. */
  events: DeviceEvent[];
};

const MAX_EVENT_COUNT = 100;

/** The state of the simulated phone. The panel and browser tests write it; stand-ins read it. */
export const simulator = createStore<SimulatorState>(() => ({
  // Pen y Fan, 30U VC 69933 48228.
  position: { latitude: 51.8840165, longitude: -3.4368374 },
  altitudeM: 886,
  accuracyM: 4,
  speedMps: 0,
  courseDeg: 0,
  headingDeg: 42,
  pitchDeg: 0,
  rollDeg: 0,
  headingAccuracy: 'high',
  gps: 'on',
  locationPermission: 'granted',
  cameraPermission: 'granted',
  microphonePermission: 'granted',
  notificationPermission: 'granted',
  isOnline: true,
  hasCloudStorage: true,
  isInForeground: true,
  isStorageFull: false,
  isDatabaseBroken: false,
  clockOffsetMs: 0,
  systemLanguage: 'en-GB',
  textScale: 1,
  events: [],
}));

export function getSimulatedNowMs(): number {
  return Date.now() + simulator.getState().clockOffsetMs;
}

export function reportDeviceEvent(event: DeviceEvent): void {
  simulator.setState(({ events }) => ({ events: [...events, event].slice(-MAX_EVENT_COUNT) }));
}

/** Simulates the system prompt: an undetermined permission is granted, and any other value is kept. */
export function requestPermission<Name extends PermissionName>(name: Name): SimulatorState[Name] {
  if (simulator.getState()[name] === 'undetermined') simulator.setState({ [name]: 'granted' });
  return simulator.getState()[name];
}
