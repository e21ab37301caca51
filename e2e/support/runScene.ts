import type { Page } from '@playwright/test';

import type { AppDriver } from './appDriver';
import { auditControls } from './auditControls';
import { auditPixels } from './auditPixels';
import { DEFAULT_VIEWPORT } from './browser';
import { applyPresentation, type Presentation } from './presentation';
import type { Scene } from './scene';

export type Capture = { presentationName: string; screenshot: Buffer };
export type SceneResult = { captures: Capture[]; findings: string[] };

export function captureScreen(page: Page): Promise<Buffer> {
  return page.screenshot({ caret: 'initial' });
}

function listMonitorFindings({ monitor }: AppDriver, { expectedError }: Scene): string[] {
  return [
    ...monitor.errors.filter((error) => !expectedError?.test(error)).map((error) => `page error: ${error}`),
    ...monitor.foreignRequests.map((url) => `request to ${url}`),
  ];
}

/** Sets `scene` up once, then captures and audits it in each presentation. */
export async function runScene(app: AppDriver, scene: Scene, presentations: Presentation[]): Promise<SceneResult> {
  await app.page.setViewportSize(DEFAULT_VIEWPORT);
  await app.page.emulateMedia({ colorScheme: 'light' });
  const { simulator, settings, isFirstLaunch, isMapDeferred = true } = scene;
  await app.open({ simulator, settings, isFirstLaunch, isMapDeferred });
  await scene.setUp?.(app);

  const captures: Capture[] = [];
  const presentationNamesByFinding = new Map<string, string[]>();
  for (const presentation of presentations) {
    await applyPresentation(app, presentation);
    const screenshot = await captureScreen(app.page);
    captures.push({ presentationName: presentation.name, screenshot });
    const pixelFindings = presentation.nightMode === 'off' ? [] : auditPixels(screenshot, presentation.nightMode);
    for (const finding of new Set([...pixelFindings, ...(await auditControls(app.page))])) {
      presentationNamesByFinding.set(finding, [...(presentationNamesByFinding.get(finding) ?? []), presentation.name]);
    }
  }

  const findings = [...presentationNamesByFinding].map(([finding, names]) => `${finding} [${names.join(', ')}]`);
  return { captures, findings: [...findings, ...new Set(listMonitorFindings(app, scene))] };
}
