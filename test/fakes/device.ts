import type { FlagName } from '../../src/services/flags';

function createEmitter<Value>() {
  const listeners = new Set<(value: Value) => void>();
  return {
    subscribe: (listener: (value: Value) => void) => {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    emit: (value: Value) => [...listeners].forEach((listener) => listener(value)),
  };
}

/** A clock that moves only through `advanceMs`. */
export function createFakeClock({ nowMs = Date.UTC(2027, 5, 14, 15, 30) } = {}) {
  return { getNowMs: () => nowMs, advanceMs: (durationMs: number) => void (nowMs += durationMs) };
}

/** Sequential UUIDs. Give each simulated device its own `deviceIndex`. */
export function createFakeIds({ deviceIndex = 0 } = {}) {
  let idCount = 0;
  const prefix = String(deviceIndex).padStart(8, '0');
  return { createId: () => `${prefix}-0000-4000-8000-${String(++idCount).padStart(12, '0')}` };
}

export function createFakeFlags({ names = ['hasSeenWelcome'] as FlagName[] } = {}) {
  const flags = new Set(names);
  return { isSet: async (name: FlagName) => flags.has(name), set: async (name: FlagName) => void flags.add(name) };
}

export function createFakeAppState({ isInForeground = true } = {}) {
  const { subscribe, emit } = createEmitter<boolean>();
  return {
    isInForeground: () => isInForeground,
    subscribe,
    setInForeground: (value: boolean) => emit((isInForeground = value)),
  };
}

export function createFakeClipboard({ text = '' } = {}) {
  return { getText: async () => text, setText: async (value: string) => void (text = value) };
}

export function createFakeShare() {
  const sharedTexts: string[] = [];
  const sharedFiles: { uri: string; mimeType: string }[] = [];
  return {
    sharedTexts,
    sharedFiles,
    shareText: async (text: string) => void sharedTexts.push(text),
    shareFile: async (uri: string, mimeType: string) => void sharedFiles.push({ uri, mimeType }),
  };
}

export function createFakeHaptics() {
  return { playTick: jest.fn(), playAlert: jest.fn() };
}

export function createFakeLocale({ languageTags = ['en-GB'], isRightToLeft = false } = {}) {
  return {
    getLanguageTags: () => languageTags,
    isRightToLeft: () => isRightToLeft,
    setRightToLeft: jest.fn(),
    restartApp: jest.fn(async () => undefined),
  };
}

export function createFakeSystem() {
  let keepAwakeCount = 0;
  return {
    appVersion: '1.0.0',
    openSettings: jest.fn(async () => undefined),
    loadFonts: async () => undefined,
    hideSplashScreen: jest.fn(),
    setAppearance: jest.fn(),
    keepScreenAwake: () => {
      keepAwakeCount++;
      return () => void keepAwakeCount--;
    },
    isScreenKeptAwake: () => keepAwakeCount > 0,
  };
}

export function createFakeLinks({ launchUrl = null as string | null } = {}) {
  const { subscribe, emit } = createEmitter<string>();
  return { getLaunchUrl: async () => launchUrl, subscribe, openUrl: emit };
}
