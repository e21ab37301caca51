/** Lets the screen draw and its controls respond, which awaiting a resolved promise does not. */
export function waitForEventLoop(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 0));
}
