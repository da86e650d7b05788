import { useEffect, useState } from 'react';
import { findTrack } from '../../domain/trackEdits';
import type { Effect } from '../../types/effect';
import { useAppSelector } from '../useAppStore';
import { useEditorSession } from './useEditorSession';

/** The data URI of a face's picture. It is `undefined` while loading and if decoding fails. */
export function usePortrait({ id, startMs, endMs }: Effect): string | undefined {
  const { portraitLoader } = useEditorSession();
  const keyframes = useAppSelector(state => findTrack(state.editor.effectSet, id)?.keyframes);
  const [uri, setUri] = useState<string>();

  useEffect(() => {
    const controller = new AbortController();
    if (keyframes) {
      portraitLoader.loadPortrait({ startMs, endMs }, keyframes, controller.signal).then(
        loadedUri => !controller.signal.aborted && setUri(loadedUri),
        () => setUri(undefined),
      );
    }
    return () => controller.abort();
  }, [portraitLoader, keyframes, startMs, endMs]);

  return uri;
}
