import { createSelector } from '@reduxjs/toolkit';
import type { RootState } from '../../store/rootReducer';
import type { Effect } from '../../types/effect';
import { useAppSelector } from '../useAppStore';

// Effects that start together stay in the order of their creation.
const selectSortedEffects = createSelector(
  (state: RootState) => state.editor.effectSet.effects,
  effects =>
    effects
      .map((effect, index) => ({ effect, index }))
      .sort(
        (first, second) =>
          first.effect.startMs - second.effect.startMs || first.index - second.index,
      )
      .map(({ effect }) => effect),
);

const selectSortedFaces = createSelector(selectSortedEffects, effects =>
  effects.filter(({ kind }) => kind === 'face'),
);

export function useSortedEffects(): Effect[] {
  return useAppSelector(selectSortedEffects);
}

export function useSortedFaces(): Effect[] {
  return useAppSelector(selectSortedFaces);
}
