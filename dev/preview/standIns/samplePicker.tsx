import { useEffect, useRef } from 'react';
import { createRoot } from 'react-dom/client';
import { AppError } from '../../../src/domain/errors';
import type { MediaPicker } from '../../../src/services/interfaces';
import { SAMPLES } from '../../samples/samples';
import { hasParameterValue } from '../queryParameters';
import type { BlobStore } from './blobStore';
import { createCachePath } from './browserFileSystem';
import { fetchSample, getSampleUrl } from './sampleFiles';

interface PickerDialogProps {
  onClose(file?: File | Promise<File>): void;
}

function PickerDialog({ onClose }: PickerDialogProps) {
  const dialogRef = useRef<HTMLDialogElement>(null);
  const inputRef = useRef<HTMLInputElement>(null);
  useEffect(() => {
    dialogRef.current?.showModal();
    dialogRef.current?.focus();
  }, []);

  return (
    <dialog ref={dialogRef} className="picker" aria-label="Photos" onClose={() => onClose()}>
      <header>
        Photos
        <button onClick={() => onClose()}>Cancel</button>
      </header>
      <section>
        {Object.values(SAMPLES).map(sample => (
          <button key={sample.fileName} onClick={() => onClose(fetchSample(sample))}>
            {sample.mediaType === 'video' ? (
              <video src={getSampleUrl(sample)} aria-hidden muted autoPlay loop />
            ) : (
              <img src={getSampleUrl(sample)} alt="" />
            )}
            {sample.title}
          </button>
        ))}
      </section>
      <button onClick={() => inputRef.current?.click()}>Choose a file…</button>
      <input
        ref={inputRef}
        type="file"
        accept="image/*,video/*"
        hidden
        onChange={event => onClose(event.target.files?.[0])}
      />
    </dialog>
  );
}

async function chooseFile(): Promise<File | undefined> {
  const container = document.body.appendChild(document.createElement('div'));
  const root = createRoot(container);
  try {
    return await new Promise(resolve => root.render(<PickerDialog onClose={resolve} />));
  } finally {
    root.unmount();
    container.remove();
  }
}

export function createSamplePicker(blobStore: BlobStore): MediaPicker {
  return {
    async pickMedia() {
      if (hasParameterValue('deny', 'picker')) {
        throw new AppError('photoAccessDenied', 'The query has deny=picker');
      }
      const file = await chooseFile();
      if (file === undefined) {
        return undefined;
      }
      const path = createCachePath(file.name.slice(file.name.lastIndexOf('.') + 1));
      // A File only refers to the disk. The stream makes the copy that a phone's picker makes.
      await blobStore.setEntry(path, await new Response(file.stream()).blob());
      return { path, mediaType: file.type.startsWith('video/') ? 'video' : 'photo' };
    },
  };
}
