import { AppError } from '../../src/domain/errors';
import type { FaceDetector, FileSystem, MediaEngine } from '../../src/services/interfaces';
import { applyFaults, hasParameterValue, type Operation } from './queryParameters';
import { CACHE_DIRECTORY } from './standIns/browserFileSystem';

const MEDIA_PATH_PATTERN = /\/(imports|captures)\//;

type AsyncMethod<Args extends unknown[], Result> = (...args: Args) => Promise<Result>;

function addFaults<Args extends unknown[], Result>(
  operation: Operation,
  method: AsyncMethod<Args, Result>,
): AsyncMethod<Args, Result> {
  return async (...args) => {
    await applyFaults(operation);
    return method(...args);
  };
}

function addDiskFullFault<Args extends unknown[]>(
  method: AsyncMethod<Args, void>,
): AsyncMethod<Args, void> {
  return async (...args) => {
    if (hasParameterValue('disk', 'full')) {
      throw new AppError('diskFull', 'The query has disk=full');
    }
    return method(...args);
  };
}

export function addEngineFaults(engine: MediaEngine): MediaEngine {
  return {
    ...engine,
    async openVideoSession(options) {
      const session = await engine.openVideoSession(options);
      return {
        ...session,
        readFrame: addFaults('decode', session.readFrame),
        writeFrame: addDiskFullFault(addFaults('export', session.writeFrame)),
      };
    },
  };
}

export function addDetectorFaults(detector: FaceDetector): FaceDetector {
  return {
    ...detector,
    detectFaces: addFaults('faces', async frame =>
      hasParameterValue('faces', 'none') ? [] : detector.detectFaces(frame),
    ),
  };
}

export function addFileSystemFaults(fileSystem: FileSystem): FileSystem {
  return {
    ...fileSystem,
    listDirectory: addFaults('list', fileSystem.listDirectory),
    exists: async path =>
      !(hasParameterValue('disk', 'lost') && MEDIA_PATH_PATTERN.test(path)) &&
      fileSystem.exists(path),
    readText: addFaults('open', fileSystem.readText),
    async moveFile(sourcePath, targetPath) {
      // A save also ends with a move, which is not an import.
      if (sourcePath.startsWith(CACHE_DIRECTORY)) {
        await applyFaults('import');
      }
      await fileSystem.moveFile(sourcePath, targetPath);
    },
    writeText: addDiskFullFault(addFaults('save', fileSystem.writeText)),
    appendText: addDiskFullFault(fileSystem.appendText),
    writeBase64: addDiskFullFault(fileSystem.writeBase64),
    getFreeByteCount: async () =>
      hasParameterValue('disk', 'full') || hasParameterValue('disk', 'low')
        ? 0
        : fileSystem.getFreeByteCount(),
  };
}
