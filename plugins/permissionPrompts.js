const { readdirSync } = require('node:fs');
const { join, parse } = require('node:path');

const LOCALES_DIRECTORY = join(__dirname, '../src/i18n/locales');

/** The Info.plist key of each string of the `permissions` namespace. Android's prompts take no text from the app. */
const INFO_PLIST_KEYS = {
  camera: 'NSCameraUsageDescription',
  photos: 'NSPhotoLibraryUsageDescription',
  location: 'NSLocationWhenInUseUsageDescription',
  motion: 'NSMotionUsageDescription',
  microphone: 'NSMicrophoneUsageDescription',
  speechRecognition: 'NSSpeechRecognitionUsageDescription',
};

function toLocale(prompts) {
  return { ios: Object.fromEntries(Object.entries(INFO_PLIST_KEYS).map(([name, key]) => [key, prompts[name]])) };
}

const englishPrompts = require('../src/i18n/locales/en/permissions.json');

const translatedLocales = readdirSync(LOCALES_DIRECTORY)
  .filter((fileName) => fileName.endsWith('.json'))
  .map((fileName) => [parse(fileName).name, require(join(LOCALES_DIRECTORY, fileName)).permissions])
  .map(([language, prompts]) => [language, toLocale(prompts)]);

exports.PERMISSION_PROMPTS = englishPrompts;
exports.PERMISSION_PROMPT_LOCALES = { en: toLocale(englishPrompts), ...Object.fromEntries(translatedLocales) };
