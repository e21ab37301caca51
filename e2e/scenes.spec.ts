import { THEMES } from './support/presentation';
import { runScene } from './support/runScene';
import { loadScenes } from './support/scene';
import { expect, test } from './support/test';

const NIGHT_THEMES = THEMES.filter((theme) => theme.nightMode !== 'off');

// The same pass audits touch targets, accessible names, page errors and requests.
for (const scene of loadScenes()) {
  test(`acceptance check 12: ${scene.name} uses only red or only green at night`, async ({ sharedApp }, testInfo) => {
    const { captures, findings } = await runScene(sharedApp, scene, NIGHT_THEMES);
    for (const { presentationName, screenshot } of captures) {
      await testInfo.attach(presentationName, { body: screenshot, contentType: 'image/png' });
    }
    expect(findings).toEqual([]);
  });
}
