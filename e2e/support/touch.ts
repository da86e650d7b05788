import type { Page } from '@playwright/test';

/** CSS pixels of the page. */
export interface PagePoint {
  x: number;
  y: number;
}

export interface Touchscreen {
  /** `points` lists every finger that is down after the call, in the order they came down. */
  pressFingers(...points: PagePoint[]): Promise<void>;
  /** Moves the fingers along straight lines, in several events. */
  moveFingers(...points: PagePoint[]): Promise<void>;
  liftFingers(): Promise<void>;
  /** One finger through all of `points`. */
  dragFinger(...points: PagePoint[]): Promise<void>;
}

const MOVE_EVENT_COUNT = 6;
/** A finger that lifts while moving starts a fling, and Chromium uses the next tap to stop it. */
const REST_BEFORE_LIFT_MS = 150;

/** Playwright's own touchscreen can only tap, so this one uses the DevTools protocol. */
export async function createTouchscreen(page: Page): Promise<Touchscreen> {
  const session = await page.context().newCDPSession(page);
  let fingers: PagePoint[] = [];

  async function sendEvent(type: 'touchStart' | 'touchMove' | 'touchEnd', points: PagePoint[]) {
    fingers = points;
    const touchPoints = points.map((point, id) => ({ ...point, id }));
    await session.send('Input.dispatchTouchEvent', { type, touchPoints });
  }

  async function moveFingers(...endPoints: PagePoint[]) {
    const startPoints = fingers;
    for (let eventIndex = 1; eventIndex <= MOVE_EVENT_COUNT; eventIndex++) {
      const progress = eventIndex / MOVE_EVENT_COUNT;
      const points = startPoints.map(({ x, y }, index) => ({
        x: x + (endPoints[index].x - x) * progress,
        y: y + (endPoints[index].y - y) * progress,
      }));
      await sendEvent('touchMove', points);
    }
  }

  async function liftFingers() {
    await page.waitForTimeout(REST_BEFORE_LIFT_MS);
    await sendEvent('touchEnd', []);
  }

  return {
    pressFingers: (...points) => sendEvent('touchStart', points),
    moveFingers,
    liftFingers,
    async dragFinger(startPoint, ...laterPoints) {
      await sendEvent('touchStart', [startPoint]);
      for (const point of laterPoints) {
        await moveFingers(point);
      }
      await liftFingers();
    },
  };
}
