import { act, screen, waitFor, within } from '@testing-library/react-native';
import { DEFAULT_SETTINGS } from '../../src/config/defaultSettings';
import { addTrackedEffects, EMPTY_EFFECT_SET } from '../../src/domain/effectCreation';
import { AppError } from '../../src/domain/errors';
import { saveSettings } from '../../src/services/storage/settingsStorage';
import type { ReviewMarker } from '../../src/types/effect';
import type { MediaType, Project } from '../../src/types/project';
import {
  createTestServices,
  restartServices,
  type TestServices,
} from '../fakes/createTestServices';
import { createLatch } from '../fakes/latch';
import { ESTIMATED_BYTE_COUNT } from '../fakes/timerExporter';
import { getReachableQueries, press, renderApp, requestModalClose } from '../support/renderApp';
import { seedProject } from '../support/seedProjects';

interface SheetOptions {
  mediaType?: MediaType;
  /** One face for each entry, which says whether it is covered. */
  enabledFlags?: boolean[];
  reviewMarkers?: ReviewMarker[];
  prepare?(services: TestServices): void | Promise<void>;
}

function createFaces(project: Project, enabledFlags: boolean[], reviewMarkers: ReviewMarker[]) {
  const results = enabledFlags.map(() => ({
    startMs: 0,
    endMs: project.durationMs ?? 0,
    keyframes: [{ tMs: 0, x: 0.1, y: 0.1, w: 0.2, h: 0.2, confidence: 1 }],
    reviewMarkers,
  }));
  const appearance = { style: 'mosaic', strength: 60 } as const;
  const faces = addTrackedEffects(EMPTY_EFFECT_SET, 'face', results, { project, appearance });
  const effects = faces.effects.map((face, index) => ({ ...face, enabled: enabledFlags[index] }));
  return { ...faces, effects };
}

async function openSheet(options: SheetOptions = {}) {
  const { mediaType, enabledFlags = [true], reviewMarkers = [], prepare } = options;
  const services = createTestServices();
  await seedProject(services, {
    mediaType,
    createEffectSet: project => createFaces(project, enabledFlags, reviewMarkers),
  });
  await prepare?.(services);
  await renderApp(services);
  await press(/^(Photo|Video), /);
  await press('Export');
  await screen.findAllByText('~2 MB');
  return services;
}

async function startFailingExport() {
  const services = await openSheet();
  services.videoExporter.setHook(() => Promise.reject(new AppError('interrupted', 'Codec lost')));
  await press('Export');
  await screen.findByText('Export failed');
  services.videoExporter.setHook(undefined);
  return services;
}

async function startPausedExport() {
  const services = await openSheet();
  const latch = createLatch();
  services.videoExporter.setHook(latch.wait);
  await press('Export');
  await screen.findByText('25%', { includeHiddenElements: true });
  return { ...services, latch };
}

async function completeExport() {
  await press('Export');
  await screen.findByText('Saved to your library');
}

describe('the options', () => {
  test('default to Smart with sound', async () => {
    const { videoExporter } = await openSheet();

    await completeExport();

    expect(videoExporter.requests).toMatchObject([{ mode: 'smart', includeAudio: true }]);
  });

  test('start from the export default in Settings', async () => {
    const { videoExporter } = await openSheet({
      prepare: ({ keyValueStore }) =>
        saveSettings(keyValueStore, { ...DEFAULT_SETTINGS, exportMode: 'original' }),
    });

    await completeExport();

    expect(videoExporter.requests).toMatchObject([{ mode: 'original' }]);
  });

  test('pass Original quality and Remove sound to the exporter', async () => {
    const { videoExporter } = await openSheet();

    await press(/Original quality/, 'radio');
    await press('Remove sound', 'switch');
    await completeExport();

    expect(videoExporter.requests).toMatchObject([{ mode: 'original', includeAudio: false }]);
  });

  test('offer no mode and no sound for a photo', async () => {
    await openSheet({ mediaType: 'photo' });

    expect(getReachableQueries().queryByRole('radio')).not.toBeOnTheScreen();
    expect(screen.queryByRole('switch', { name: 'Remove sound' })).not.toBeOnTheScreen();
  });

  test('say when the output is scaled down', async () => {
    await openSheet({
      prepare({ videoExporter }) {
        videoExporter.estimateExport = async () => ({
          outputSize: { width: 3840, height: 2160 },
          byteCount: ESTIMATED_BYTE_COUNT,
          isScaledDown: true,
        });
      },
    });

    expect(screen.getByText('Scaled down to 3840 × 2160 px')).toBeOnTheScreen();
  });

  test('block the export when less than twice its size is free', async () => {
    await openSheet({ prepare: ({ fileSystem }) => fileSystem.setFreeByteCount(3_900_000) });

    expect(screen.getByText(/needs 4 MB, and 3.9 MB is free/)).toBeOnTheScreen();
    expect(getReachableQueries().getByRole('button', { name: 'Export' })).toBeDisabled();
  });
});

describe('the check before export', () => {
  test('names who stays visible', async () => {
    await openSheet({ enabledFlags: [true, false] });

    expect(screen.getByText('1 face stays visible: Face 2')).toBeOnTheScreen();
  });

  test('closes the sheet to review the uncertain moments', async () => {
    await openSheet({ reviewMarkers: [{ reason: 'faceEnded', startMs: 900, endMs: 1000 }] });
    expect(screen.getByText('1 moment is worth a check')).toBeOnTheScreen();

    await press('Review');

    await waitFor(() => expect(screen.queryByText('Export video')).not.toBeOnTheScreen());
  });

  test('asks before exporting with nothing covered', async () => {
    const { videoExporter } = await openSheet({ enabledFlags: [false] });

    await press('Export');
    expect(videoExporter.requests).toEqual([]);
    await press('Export anyway');

    expect(await screen.findByText('Saved to your library')).toBeOnTheScreen();
  });
});

describe('a running export', () => {
  test('saves nothing after Cancel', async () => {
    const { latch, photoLibrary } = await startPausedExport();

    await press('Cancel');
    await act(async () => latch.release());

    expect(await screen.findByText('Export video')).toBeOnTheScreen();
    expect(photoLibrary.savedFiles).toEqual([]);
  });

  test("asks before Android's back button stops it", async () => {
    const { latch } = await startPausedExport();

    await requestModalClose();
    await press('Continue');
    await act(async () => latch.release());

    expect(await screen.findByText('Saved to your library')).toBeOnTheScreen();
  });
});

describe('a saved export', () => {
  test('plays the saved file', async () => {
    const { playback, photoLibrary } = await openSheet();
    await completeExport();

    await press('Play');

    expect(playback.players.picture).toMatchObject({
      sourcePath: photoLibrary.savedFiles[0].path,
      isPlaying: true,
    });
  });

  test('shares the saved file', async () => {
    const { shareSheet, photoLibrary } = await openSheet();
    await completeExport();

    await press('Share');

    expect(shareSheet.sharedFiles).toEqual(photoLibrary.savedFiles);
  });

  test('has its temporary file deleted after Done', async () => {
    const { fileSystem, photoLibrary } = await openSheet();
    await completeExport();

    await press('Done');

    await waitFor(() => expect(fileSystem.files.has(photoLibrary.savedFiles[0].path)).toBe(false));
  });
});

describe('a failed export', () => {
  test('shows its reason in one toast, above the sheet', async () => {
    await startFailingExport();

    expect(screen.getAllByText('Export failed', { includeHiddenElements: true })).toHaveLength(1);
    expect(within(screen.getByRole('alert')).getByText(/It was interrupted/)).toBeOnTheScreen();
  });

  test('succeeds on Retry', async () => {
    await startFailingExport();

    await press('Retry');

    expect(await screen.findByText('Saved to your library')).toBeOnTheScreen();
  });

  test('cannot be retried with its sound after Remove sound is switched on', async () => {
    await startFailingExport();

    await press('Remove sound', 'switch');

    expect(screen.queryByRole('button', { name: 'Retry' })).not.toBeOnTheScreen();
  });

  test('opens the sheet on Retry after the app was killed', async () => {
    const services = createTestServices();
    const { id } = await seedProject(services);
    await services.projectStore.saveProject({
      ...(await services.projectStore.loadProject(id)),
      pendingJob: { type: 'export', mode: 'smart', includeAudio: false },
    });
    await renderApp(restartServices(services));

    await press(/^Video, /);
    await press('Retry');

    expect(await screen.findByText('Saved to your library')).toBeOnTheScreen();
    expect(services.videoExporter.requests).toMatchObject([{ includeAudio: false }]);
  });

  test('can still be shared when photo access is denied', async () => {
    const { photoLibrary, shareSheet } = await openSheet();
    photoLibrary.setHook(() => Promise.reject(new AppError('photoAccessDenied', 'Denied')));

    await press('Export');
    await screen.findByText('Not saved to your library');
    await press('Share');

    expect(screen.getAllByRole('button', { name: 'Open Settings' })).not.toEqual([]);
    expect(shareSheet.sharedFiles).toHaveLength(1);
  });
});
