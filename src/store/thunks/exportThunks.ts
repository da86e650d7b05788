import { createId } from '../../domain/createId';
import { ignoreError, throwIfAborted } from '../../domain/errors';
import type { ExportJobRequest } from '../../domain/projectFileTypes';
import type { JobContext } from '../../types/job';
import type { MediaType, Project } from '../../types/project';
import { selectEffectSet, selectExportResult } from '../selectors';
import { exportEncoded, type ExportResult } from '../slices/jobSlice';
import type { AppThunk } from '../thunkTypes';
import { runOrShowFailure } from './toastThunks';

const OUTPUT_EXTENSIONS: Record<MediaType, string> = { photo: 'jpg', video: 'mp4' };

/** Recipients see this name, so it holds no date and nothing of the source or the project. */
function createOutputName(mediaType: MediaType): string {
  return `Veilcut-${createId().split('-')[0]}.${OUTPUT_EXTENSIONS[mediaType]}`;
}

function encodeExport(
  project: Project,
  { mode, includeAudio }: ExportJobRequest,
  job: JobContext,
): AppThunk<Promise<ExportResult>> {
  return async (dispatch, getState, { services: { fileSystem, photoExporter, videoExporter } }) => {
    const { mediaType } = project;
    const outputPath = `${fileSystem.temporaryDirectory}/${createOutputName(mediaType)}`;
    const effectSet = selectEffectSet(getState());
    const request = { source: project, effectSet, outputPath, mode, includeAudio };
    try {
      await fileSystem.makeDirectory(fileSystem.temporaryDirectory);
      await (mediaType === 'video'
        ? videoExporter.exportVideo(request, job)
        : photoExporter.exportPhoto(request, job));
      const result = {
        file: { path: outputPath, mediaType },
        byteCount: await fileSystem.getByteCount(outputPath),
        sourceByteCount: await fileSystem.getByteCount(project.sourceUri),
      };
      throwIfAborted(job.signal);
      dispatch(exportEncoded(result));
      return result;
    } catch (error) {
      await fileSystem.deletePath(outputPath).catch(ignoreError);
      throw error;
    }
  };
}

/** Skips the encoding if an earlier attempt left a file that only the photo library refused. */
export function runExportJob(
  project: Project,
  request: ExportJobRequest,
  job: JobContext,
): AppThunk<Promise<undefined>> {
  return async (dispatch, getState, { services }) => {
    const { file } =
      selectExportResult(getState()) ?? (await dispatch(encodeExport(project, request, job)));
    await services.photoLibrary.saveMedia(file);
    return undefined;
  };
}

export function shareExport(): AppThunk {
  return async (dispatch, getState, { services, pendingWork }) => {
    const result = selectExportResult(getState());
    if (!result || pendingWork.isSharing) {
      return;
    }
    pendingWork.isSharing = true;
    await dispatch(
      runOrShowFailure('shareFailed', () => services.shareSheet.shareMedia(result.file)),
    );
    pendingWork.isSharing = false;
  };
}
