/** A rejection handler for clean-up and for caches, which the next launch puts right. */
export function ignoreError(): void {}
