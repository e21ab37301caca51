import type { Language, NightMode } from '../../src/lib/settings';
import type { AppDriver } from './appDriver';
import { DEFAULT_VIEWPORT } from './browser';

/** How a scene is shown. Each property can change while the app runs. */
export type Presentation = {
  name: string;
  colorScheme: 'light' | 'dark';
  nightMode: NightMode;
  viewport: { width: number; height: number };
  textScale: number;
  language: Language;
};

function createPresentation(name: string, overrides: Partial<Presentation> = {}): Presentation {
  return {
    name,
    colorScheme: 'light',
    nightMode: 'off',
    viewport: DEFAULT_VIEWPORT,
    textScale: 1,
    language: 'en',
    ...overrides,
  };
}

export const THEMES = [
  createPresentation('light'),
  createPresentation('dark', { colorScheme: 'dark' }),
  createPresentation('red', { nightMode: 'red' }),
  createPresentation('green', { nightMode: 'green' }),
];

export const VARIANTS = [
  createPresentation('narrow', { viewport: { width: 320, height: 640 } }),
  createPresentation('wide', { viewport: { width: 430, height: 932 } }),
  createPresentation('large-text', { textScale: 2 }),
  createPresentation('de', { language: 'de' }),
  createPresentation('ar', { language: 'ar' }),
];

export async function applyPresentation(app: AppDriver, presentation: Presentation): Promise<void> {
  await app.page.setViewportSize(presentation.viewport);
  await app.page.emulateMedia({ colorScheme: presentation.colorScheme });
  await app.evaluate((romer, { nightMode, textScale, language }) => {
    romer.simulator.setState({ textScale });
    romer.overrideSettings({ nightMode });
    romer.overrideLanguage(language);
  }, presentation);
  await app.waitForIdle();
}
