import { getBoxArea, getBoxCenter, scaleBox } from '../../domain/geometry';
import type { NormalizedBox } from '../../types/geometry';

/** Share of each measured velocity that is adopted. Hand-held shake makes one measurement noisy. */
const VELOCITY_SMOOTHING = 0.4;
const GROWTH_SMOOTHING = 0.1;
/** Below 1, so that growth fades out unless alignment keeps confirming it. */
const GROWTH_RETENTION = 0.8;
/** Time constant with which an unseen object's predicted motion comes to rest. */
const MOTION_DECAY_MS = 300;

/** An object's box and its change per millisecond of tracking, in either direction of time. */
export interface Motion {
  box: NormalizedBox;
  velocityX: number;
  velocityY: number;
  /** Of the logarithm of the side. */
  growthRate: number;
}

export function createMotion(box: NormalizedBox): Motion {
  return { box, velocityX: 0, velocityY: 0, growthRate: 0 };
}

export function predictBox(motion: Motion, elapsedMs: number): NormalizedBox {
  const box = scaleBox(motion.box, Math.exp(motion.growthRate * elapsedMs));
  return {
    ...box,
    x: box.x + motion.velocityX * elapsedMs,
    y: box.y + motion.velocityY * elapsedMs,
  };
}

/** The motion after the object was seen at `box`. */
export function updateMotion(motion: Motion, box: NormalizedBox, elapsedMs: number): Motion {
  const from = getBoxCenter(motion.box);
  const to = getBoxCenter(box);
  const growth = Math.log(getBoxArea(box) / getBoxArea(motion.box)) / 2;
  const smoothRate = (rate: number, change: number, smoothing: number) =>
    rate + smoothing * (change / elapsedMs - rate);
  return {
    box,
    velocityX: smoothRate(motion.velocityX, to.x - from.x, VELOCITY_SMOOTHING),
    velocityY: smoothRate(motion.velocityY, to.y - from.y, VELOCITY_SMOOTHING),
    growthRate: smoothRate(motion.growthRate, GROWTH_RETENTION * growth, GROWTH_SMOOTHING),
  };
}

/** The motion after a frame on which the object was not seen, and is assumed to be at `box`. */
export function decayMotion(motion: Motion, box: NormalizedBox, elapsedMs: number): Motion {
  const decay = Math.exp(-elapsedMs / MOTION_DECAY_MS);
  return {
    box,
    velocityX: motion.velocityX * decay,
    velocityY: motion.velocityY * decay,
    growthRate: motion.growthRate * decay,
  };
}
