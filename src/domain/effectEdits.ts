import type { Appearance, Effect, EffectSet, TimeSpan } from '../types/effect';

// Each edit returns a new set that shares every effect, stroke and track that it leaves unchanged.

export function getEffect(effectSet: EffectSet, effectId: string): Effect {
  const effect = effectSet.effects.find(({ id }) => id === effectId);
  if (!effect) {
    throw new Error(`No effect has id ${effectId}`);
  }
  return effect;
}

export function updateEffect(
  effectSet: EffectSet,
  effectId: string,
  changes: Partial<Effect>,
): EffectSet {
  const effects = effectSet.effects.map(effect =>
    effect.id === effectId ? { ...effect, ...changes } : effect,
  );
  return { ...effectSet, effects };
}

export function setAppearance(
  effectSet: EffectSet,
  effectId: string,
  appearance: Partial<Appearance>,
): EffectSet {
  return updateEffect(effectSet, effectId, { ...appearance, automaticAdjustment: null });
}

export function setEnabled(effectSet: EffectSet, effectId: string, enabled: boolean): EffectSet {
  return updateEffect(effectSet, effectId, { enabled });
}

/** Rounds outward, so that the frames at both times stay masked. */
export function setSpan(effectSet: EffectSet, effectId: string, span: TimeSpan): EffectSet {
  return updateEffect(effectSet, effectId, {
    startMs: Math.floor(span.startMs),
    endMs: Math.ceil(span.endMs),
  });
}

/** Uncovers the faces in `visibleEffectIds` and covers every other face. */
export function setVisibleFaces(effectSet: EffectSet, visibleEffectIds: string[]): EffectSet {
  const visibleIds = new Set(visibleEffectIds);
  const effects = effectSet.effects.map(effect => {
    const enabled = !visibleIds.has(effect.id);
    return effect.kind === 'face' && effect.enabled !== enabled ? { ...effect, enabled } : effect;
  });
  const hasChanged = effects.some((effect, index) => effect !== effectSet.effects[index]);
  return hasChanged ? { ...effectSet, effects } : effectSet;
}

export function deleteEffect(effectSet: EffectSet, effectId: string): EffectSet {
  return {
    effects: effectSet.effects.filter(effect => effect.id !== effectId),
    strokes: effectSet.strokes.filter(stroke => stroke.effectId !== effectId),
    tracks: effectSet.tracks.filter(track => track.effectId !== effectId),
  };
}
