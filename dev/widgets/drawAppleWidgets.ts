/** Draws the iOS widgets and the Live Activity from their layout code. Usage: npm run draw:widgets */
import { chromium } from '@playwright/test';
import { renderToStaticMarkup } from 'react-dom/server';

import { getLaunchOptions } from '../../e2e/support/browser';
import type { GlanceSnapshot } from '../../src/lib/glance/snapshot';
import { createCardProps } from '../../src/platform/widgets/appleProps';
import { loadAppleLayout, type ViewNode } from './appleLayouts';
import { renderViewNode } from './renderViewNode';
import { createSampleSnapshots, SAMPLE_TIME_MS } from './sampleSnapshots';

const OUTPUT_PATH = 'screenshots/apple-widgets.png';
const PAGE_STYLE = `<style>
  * { box-sizing: border-box; }
  body { margin: 16px; background: #3d5266; font-family: system-ui, sans-serif; line-height: 1.2; }
  section { display: flex; gap: 16px; margin-bottom: 16px; }
  article, aside { flex: none; overflow: hidden; }
  aside { display: grid; gap: 8px; align-content: start; }
</style>`;

const renderWidget = loadAppleLayout<ViewNode>('AppleWidget');
const renderActivity = loadAppleLayout<Record<string, ViewNode | null>>('AppleLiveActivity');

function drawFrame(style: string, ...nodes: (ViewNode | null)[]): string {
  const html = nodes.map((node) => renderToStaticMarkup(renderViewNode(node, SAMPLE_TIME_MS))).join('');
  return `<article style="${style}">${html}</article>`;
}

function drawActivity(snapshot: GlanceSnapshot): string {
  if (snapshot.activity === null) return '';
  const nodes = renderActivity(createCardProps(snapshot, snapshot.activity, SAMPLE_TIME_MS), {});
  const islandStyle = 'width:290px;height:36px;padding:0 12px;border-radius:18px;background:#000;display:flex';
  return `<aside>${drawFrame('width:360px;border-radius:22px', nodes.banner)}
    ${drawFrame(`${islandStyle};align-items:center;justify-content:space-between`, nodes.compactLeading, nodes.compactTrailing)}</aside>
    ${drawFrame('width:176px;align-self:start;border-radius:14px', nodes.bannerSmall)}`;
}

function drawSnapshot(snapshot: GlanceSnapshot): string {
  const [grid, target] = [snapshot.grid, snapshot.target].map((card) =>
    createCardProps(snapshot, card, SAMPLE_TIME_MS),
  );
  const drawHome = (props: object, widgetFamily: string, colorScheme: string): string =>
    drawFrame(
      `width:${widgetFamily === 'systemSmall' ? 158 : 338}px;height:158px;border-radius:22px`,
      renderWidget(props, { widgetFamily, colorScheme, widgetContentMargins: {} }),
    );
  const drawLock = (props: object): string =>
    drawFrame(
      'width:160px;height:72px;filter:grayscale(1)',
      renderWidget(props, { widgetFamily: 'accessoryRectangular' }),
    );
  return `<section>${drawHome(grid, 'systemSmall', 'light')}${drawHome(target, 'systemSmall', 'dark')}
    ${drawHome(grid, 'systemMedium', 'dark')}<aside>${drawLock(grid)}${drawLock(target)}</aside>
    ${drawActivity(snapshot)}</section>`;
}

/** Runs in the browser. */
function shrinkOverflowingText(elements: HTMLElement[]): void {
  for (const element of elements) {
    let fontSize = parseFloat(getComputedStyle(element).fontSize);
    while (element.scrollWidth > element.clientWidth && fontSize > 6) element.style.fontSize = `${(fontSize -= 0.5)}px`;
  }
}

async function drawWidgets(): Promise<void> {
  const browser = await chromium.launch(getLaunchOptions());
  const page = await browser.newPage({ viewport: { width: 1472, height: 720 } });
  await page.setContent(PAGE_STYLE + Object.values(createSampleSnapshots()).map(drawSnapshot).join(''));
  await page.locator('.shrinks').evaluateAll(shrinkOverflowingText);
  await page.screenshot({ path: OUTPUT_PATH, fullPage: true });
  await browser.close();
  console.log(OUTPUT_PATH);
}

void drawWidgets();
