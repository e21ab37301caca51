/** The rejection handler of an operation that the app works without, or that a later attempt repeats. */
export function ignoreError(): void {}
