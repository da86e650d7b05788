/** Runs during an operation of a fake. Throw to fail it, or return a promise to delay it. */
export type Hook = () => void | Promise<void>;
