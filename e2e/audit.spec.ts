import { auditControls } from './support/auditControls';
import { auditPixels } from './support/auditPixels';
import { expect, test } from './support/test';

test('the pixel audit accepts red text on black', async ({ page }) => {
  await page.setContent('<body style="background: #000; color: #f00">30U VC 69933 48228</body>');
  expect(auditPixels(await page.screenshot(), 'red')).toEqual([]);
});

test('the pixel audit reports one pixel with a trace of another channel', async ({ page }) => {
  await page.setContent('<body style="background: #000"><div style="width: 1px; height: 1px; background: #f00001">');
  expect(auditPixels(await page.screenshot(), 'red')).toEqual([expect.stringContaining('#f00001')]);
});

test('the control audit reports a target under 48 pt', async ({ app }) => {
  await app.page.setContent('<button style="width: 48px; height: 47px">Go</button>');
  expect(await auditControls(app.page)).toEqual(['button "Go" is 48 × 47, under 48 pt']);
});

test('the control audit reports a button that holds only an icon', async ({ app }) => {
  await app.page.setContent('<button style="width: 48px; height: 48px">\u{F0156}</button>');
  expect(await auditControls(app.page)).toEqual([expect.stringContaining('has no accessible name')]);
});
