import { createContext, useContext, useEffect, useState } from 'react';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';
import { useStore } from 'zustand';
import { createPortraitLoader, type PortraitLoader } from '../../services/preview/portraitLoader';
import {
  createPreviewPlayer,
  type PlayerState,
  type PreviewPlayer,
} from '../../services/preview/previewPlayer';
import {
  createEditorViewStore,
  type EditorViewState,
  type EditorViewStore,
} from '../../store/editorViewStore';
import type { Project } from '../../types/project';
import { useAppStateListener } from '../useAppStateListener';
import { useAppStore } from '../useAppStore';
import { useServices } from '../useServices';

/** What the parts of one open editor share. The object never changes. */
export interface EditorSession {
  /** As it was opened. Its media fields cannot change. */
  project: Project;
  player: PreviewPlayer;
  viewStore: EditorViewStore;
  portraitLoader: PortraitLoader;
  /** The playhead as a share of the duration. Playheads follow it without a React render. */
  playheadRatio: SharedValue<number>;
}

export const EditorSessionContext = createContext<EditorSession | null>(null);

export function useNewEditorSession(project: Project): EditorSession {
  const services = useServices();
  const store = useAppStore();
  const playheadRatio = useSharedValue(0);
  const [session] = useState(() => ({
    project,
    player: createPreviewPlayer(services.mediaEngine, project),
    viewStore: createEditorViewStore(store.getState().settings),
    portraitLoader: createPortraitLoader(services, project),
    playheadRatio,
  }));

  useEffect(() => {
    const { player } = session;
    const unsubscribe = player.store.subscribe(({ positionMs }) =>
      session.playheadRatio.set(positionMs / (session.project.durationMs || 1)),
    );
    void player.seekTo(0);
    return () => {
      unsubscribe();
      player.releasePlayer();
    };
  }, [session]);

  // The system takes hardware decoders away from an app in the background.
  useAppStateListener(status => {
    if (status !== 'active') {
      session.player.releasePlayer();
    }
  });

  return session;
}

export function useEditorSession(): EditorSession {
  const session = useContext(EditorSessionContext);
  if (!session) {
    throw new Error('useEditorSession was called outside EditorSessionContext');
  }
  return session;
}

export function useViewState<Value>(selector: (state: EditorViewState) => Value): Value {
  return useStore(useEditorSession().viewStore, selector);
}

export function usePlayerState<Value>(selector: (state: PlayerState) => Value): Value {
  return useStore(useEditorSession().player.store, selector);
}
