import type { Page } from '@playwright/test';

const LIMITS = {
  quietMs: 80,
  quietFrameCount: 3,
  /** For screens that never stop changing. */
  changingTimeoutMs: 1500,
  loadingTimeoutMs: 20_000,
};

/** Waits until the DOM has stopped changing, and its fonts, images and maps have loaded. */
export function waitForIdle(page: Page): Promise<void> {
  return page.evaluate(async (limits) => {
    const startMs = performance.now();
    let lastChangeMs = startMs;
    let quietFrameCount = 0;
    const isInSpinner = (node: Node) => node.parentElement?.closest('[role="progressbar"]');
    const observer = new MutationObserver((mutations) => {
      if (mutations.every((mutation) => isInSpinner(mutation.target))) return;
      lastChangeMs = performance.now();
      quietFrameCount = 0;
    });
    observer.observe(document.body, { subtree: true, childList: true, attributes: true, characterData: true });

    const isChanging = () =>
      quietFrameCount < limits.quietFrameCount || performance.now() - lastChangeMs < limits.quietMs;
    // A map stays busy for as long as it is being dragged.
    const isLoading = () =>
      document.fonts.status === 'loading' ||
      [...document.images].some((image) => !image.complete) ||
      [...document.querySelectorAll('[data-map-pending="true"], .maplibregl-map[aria-busy="true"]:not(:active)')].some(
        (element) => element.checkVisibility(),
      );
    const isWithin = (timeoutMs: number, sinceMs: number) => performance.now() - sinceMs < timeoutMs;

    let lastLoadingMs = startMs;
    while (isWithin(limits.loadingTimeoutMs, startMs)) {
      if (isLoading()) lastLoadingMs = performance.now();
      else if (!isChanging() || !isWithin(limits.changingTimeoutMs, lastLoadingMs)) break;
      await new Promise(requestAnimationFrame);
      // The first frame has rendered any navigation, so a map that it hid is never created.
      window.romer.allowMaps();
      quietFrameCount++;
    }
    observer.disconnect();
    for (const animation of document.getAnimations()) if (animation instanceof CSSTransition) animation.finish();
  }, LIMITS);
}
