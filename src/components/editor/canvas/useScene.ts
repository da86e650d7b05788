import { lruMemoize } from '@reduxjs/toolkit';
import { useEffect, useState } from 'react';
import { shallowEqual } from 'react-redux';
import { createStore, type StoreApi } from 'zustand';
import { createMaskIndex, getMasks, type MaskIndex } from '../../../domain/maskIndex';
import { useEditorSession } from '../../../hooks/editor/useEditorSession';
import { useAppStore } from '../../../hooks/useAppStore';
import { selectCanEdit } from '../../../store/selectors';
import type { Effect } from '../../../types/effect';
import { createScene, type Scene } from './scene';

export type SceneStore = StoreApi<{ scene: Scene | null }>;

/** Combines the frame, the effects and the gesture in progress, at most once per display frame. */
export function useScene(): SceneStore {
  const store = useAppStore();
  const { project, player, viewStore } = useEditorSession();
  const [sceneStore] = useState<SceneStore>(() => createStore(() => ({ scene: null })));

  useEffect(() => {
    const getMaskIndex = lruMemoize(createMaskIndex);
    // The same `masks` array tells SceneView that the masked image is still valid.
    const getFrameContent = lruMemoize((maskIndex: MaskIndex, timestampMs: number) => {
      const regions = maskIndex.getRegionsAt(timestampMs);
      return { maskIndex, regions, masks: getMasks(regions) };
    });
    // Job progress and the playhead notify the stores without changing the picture.
    const getScene = lruMemoize(createScene, shallowEqual);
    const findEffect = lruMemoize((effects: Effect[], effectId: string | null) =>
      effects.find(({ id }) => id === effectId),
    );
    let animationFrameId: number | undefined;

    function updateScene() {
      animationFrameId = undefined;
      const state = store.getState();
      const view = viewStore.getState();
      const { frame } = player.store.getState();
      // A closing editor has no effects, and must not flash the unmasked picture as it leaves.
      if (!frame || view.canvasSize.width === 0 || state.editor.project?.id !== project.id) {
        return;
      }
      const effectSet = view.draftEffectSet ?? state.editor.effectSet;
      const scene = getScene({
        frame,
        sourceSize: project,
        ...getFrameContent(getMaskIndex(effectSet), frame.timestampMs),
        selectedEffect: findEffect(effectSet.effects, state.editor.selectedEffectId),
        canEdit: selectCanEdit(state),
        view,
      });
      if (scene !== sceneStore.getState().scene) {
        sceneStore.setState({ scene });
      }
    }

    function scheduleUpdate() {
      animationFrameId ??= requestAnimationFrame(updateScene);
    }

    const subscriptions = [store, viewStore, player.store].map(source =>
      source.subscribe(scheduleUpdate),
    );
    scheduleUpdate();
    return () => {
      subscriptions.forEach(unsubscribe => unsubscribe());
      if (animationFrameId !== undefined) {
        cancelAnimationFrame(animationFrameId);
      }
    };
  }, [store, viewStore, player, project, sceneStore]);

  return sceneStore;
}
