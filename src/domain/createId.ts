import { v4 as createUuid } from 'uuid';

const UUID_BYTE_COUNT = 16;

/** Hermes has no `crypto`. Identifiers need to be unique on one device, not unpredictable. */
export function createId(): string {
  const random = new Uint8Array(UUID_BYTE_COUNT).map(() => Math.floor(Math.random() * 256));
  return createUuid({ random });
}
