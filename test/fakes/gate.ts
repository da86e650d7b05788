/** Holds an operation until the test lets it go: `fake.setHook(gate.wait)`, then `gate.open()`. */
export interface Gate {
  wait(): Promise<void>;
  open(): void;
  /** Resolves once something waits at the gate. */
  reached: Promise<void>;
}

export function createGate(): Gate {
  let open = () => {};
  let reportReached = () => {};
  const opened = new Promise<void>(resolve => (open = resolve));
  const reached = new Promise<void>(resolve => (reportReached = resolve));
  return {
    open,
    reached,
    wait() {
      reportReached();
      return opened;
    },
  };
}

/** Runs during an operation of a fake. Throw to fail it, or return a promise to delay it. */
export type Hook = () => void | Promise<void>;
