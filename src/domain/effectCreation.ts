import { MAX_EFFECT_COUNT } from '../config/limits';
import type {
  Appearance,
  Effect,
  EffectKind,
  EffectSet,
  PenStroke,
  TrackingResult,
} from '../types/effect';
import type { NormalizedBox } from '../types/geometry';
import type { Project } from '../types/project';
import { createId } from './createId';
import { createLabel, getNextLabelNumber } from './effectLabels';
import { getSafeAppearance } from './effectRules';
import { AppError } from './errors';

export const EMPTY_EFFECT_SET: EffectSet = { effects: [], strokes: [], tracks: [] };

export interface CreationContext {
  project: Pick<Project, 'id' | 'width' | 'height' | 'durationMs'>;
  /** The user's default, or the Pen's current setting. */
  appearance: Appearance;
}

type EffectFields = Omit<Effect, 'id' | 'label' | 'enabled' | 'createdAt'>;

function createEffect(fields: EffectFields, labelNumber: number): Effect {
  return {
    ...fields,
    id: createId(),
    label: createLabel(fields.kind, labelNumber),
    enabled: true,
    createdAt: new Date().toISOString(),
  };
}

/** Throws `tooManyEffects` if the result would exceed MAX_EFFECT_COUNT. */
export function appendEffects(effectSet: EffectSet, added: Partial<EffectSet>): EffectSet {
  const effects = effectSet.effects.concat(added.effects ?? []);
  if (effects.length > MAX_EFFECT_COUNT) {
    throw new AppError('tooManyEffects', `${effects.length} effects exceed ${MAX_EFFECT_COUNT}`);
  }
  return {
    effects,
    strokes: effectSet.strokes.concat(added.strokes ?? []),
    tracks: effectSet.tracks.concat(added.tracks ?? []),
  };
}

/** An effect from the displayed frame to the end of the clip. */
function createDrawnEffect(
  effectSet: EffectSet,
  kind: EffectKind,
  timestampMs: number,
  { project, appearance }: CreationContext,
): Effect {
  const fields = {
    ...appearance,
    projectId: project.id,
    kind,
    startMs: Math.floor(timestampMs),
    endMs: Math.ceil(Math.max(project.durationMs ?? 0, timestampMs)),
    automaticAdjustment: null,
  };
  return createEffect(fields, getNextLabelNumber(effectSet.effects, kind));
}

export function addStroke(
  effectSet: EffectSet,
  stroke: Omit<PenStroke, 'effectId'>,
  timestampMs: number,
  context: CreationContext,
): EffectSet {
  const effect = createDrawnEffect(effectSet, 'pen', timestampMs, context);
  return appendEffects(effectSet, {
    effects: [effect],
    strokes: [{ ...stroke, effectId: effect.id }],
  });
}

/** A rectangle that does not move. The mask is `box` itself, with no margin. */
export function addFixedBox(
  effectSet: EffectSet,
  kind: 'pen' | 'target',
  box: NormalizedBox,
  timestampMs: number,
  context: CreationContext,
): EffectSet {
  const keyframes = [{ ...box, tMs: Math.floor(timestampMs), confidence: 1 }];
  const effect = {
    ...createDrawnEffect(effectSet, kind, timestampMs, context),
    ...(kind === 'target' &&
      getSafeAppearance(kind, keyframes, context.project, context.appearance)),
  };
  return appendEffects(effectSet, {
    effects: [effect],
    tracks: [
      { effectId: effect.id, identityIndex: null, keyframes, isFixed: true, reviewMarkers: [] },
    ],
  });
}

/** Adds one enabled effect for each result, numbered in the order given. */
export function addTrackedEffects(
  effectSet: EffectSet,
  kind: 'face' | 'target',
  results: TrackingResult[],
  { project, appearance }: CreationContext,
): EffectSet {
  const firstLabelNumber = getNextLabelNumber(effectSet.effects, kind);
  const effects = results.map(({ startMs, endMs, keyframes }, index) => {
    const safeAppearance = getSafeAppearance(kind, keyframes, project, appearance);
    const fields = { ...safeAppearance, projectId: project.id, kind, startMs, endMs };
    return createEffect(fields, firstLabelNumber + index);
  });
  const tracks = results.map(({ keyframes, reviewMarkers }, index) => ({
    effectId: effects[index].id,
    identityIndex: kind === 'face' ? firstLabelNumber + index - 1 : null,
    keyframes,
    isFixed: false,
    reviewMarkers,
  }));
  return appendEffects(effectSet, { effects, tracks });
}
