import { useEffect, useState } from 'react';
import { loadFilmstrip } from '../../services/preview/filmstrip';
import { useServices } from '../useServices';
import { useEditorSession } from './useEditorSession';

/** The data URIs of the filmstrip's pictures that have loaded, from left to right. */
export function useFilmstrip(): string[] {
  const services = useServices();
  const { project } = useEditorSession();
  const [uris, setUris] = useState<string[]>([]);

  useEffect(() => {
    const controller = new AbortController();
    const appendUri = (uri: string) => setUris(loadedUris => [...loadedUris, uri]);
    // The scrubber works without pictures, and the canvas reports a decoder failure.
    loadFilmstrip(services, project, controller.signal, appendUri).catch(() => setUris([]));
    return () => controller.abort();
  }, [services, project]);

  return uris;
}
