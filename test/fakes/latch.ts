/** Blocks an operation of a fake: `fake.setHook(latch.wait)`, and later `latch.release()`. */
export interface Latch {
  wait(): Promise<void>;
  release(): void;
  /** Resolves at the first call of `wait`. */
  reached: Promise<void>;
}

export function createLatch(): Latch {
  let release = () => {};
  let reportReached = () => {};
  const released = new Promise<void>(resolve => (release = resolve));
  const reached = new Promise<void>(resolve => (reportReached = resolve));
  return {
    release,
    reached,
    wait() {
      reportReached();
      return released;
    },
  };
}
