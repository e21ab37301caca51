import type { Page } from '@playwright/test';

const MIN_TOUCH_TARGET_PT = 48;
const CONTROL_ROLES = ['button', 'link', 'tab', 'checkbox', 'radio', 'switch', 'menuitem', 'option', 'slider'];
// A Pressable without a role is recognizable only by its tabindex.
const CONTROL_SELECTOR = [
  ...CONTROL_ROLES.map((role) => `[role="${role}"]`),
  'button, a[href], input, textarea, [tabindex="0"]',
].join(', ');

type Control = { role: string; name: string; x: number; y: number; width: number; height: number };

function listControls(page: Page): Promise<Control[]> {
  return page.evaluate((selector) => {
    // Icon fonts use the private use areas, which a screen reader cannot speak.
    const getText = (element: Element | null) => element?.textContent?.replace(/\p{Private_Use}/gu, '').trim();
    const getName = (element: Element) =>
      element.ariaLabel ||
      getText(document.getElementById(element.getAttribute('aria-labelledby') ?? '')) ||
      (element.matches('input, textarea') ? '' : getText(element) || element.querySelector('[aria-label]')?.ariaLabel);
    const isTouchable = (element: Element) =>
      element.checkVisibility({ visibilityProperty: true }) &&
      !element.closest('[aria-hidden="true"], [inert]') &&
      getComputedStyle(element).pointerEvents !== 'none';

    return [...document.querySelectorAll<HTMLElement>(selector)].filter(isTouchable).map((element) => {
      const { x, y } = element.getBoundingClientRect();
      const role = element.role ?? element.localName;
      // The offset size ignores transforms, such as that of a dialog that is still opening.
      return { role, name: getName(element) ?? '', x, y, width: element.offsetWidth, height: element.offsetHeight };
    });
  }, CONTROL_SELECTOR);
}

/** Describes each rendered control that is too small to touch or has no accessible name. */
export async function auditControls(page: Page): Promise<string[]> {
  const findings: string[] = [];
  for (const { role, name, x, y, width, height } of await listControls(page)) {
    const description = name ? `${role} "${name.slice(0, 50)}"` : `${role} at (${Math.round(x)}, ${Math.round(y)})`;
    if (!name) findings.push(`${description} has no accessible name`);
    if (Math.min(width, height) < MIN_TOUCH_TARGET_PT) {
      findings.push(`${description} is ${width} × ${height}, under ${MIN_TOUCH_TARGET_PT} pt`);
    }
  }
  return findings;
}
