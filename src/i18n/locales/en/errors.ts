import type { ErrorCode } from '../../../types/errors';

export const errors = {
  codes: {
    unsupportedFile: "This file can't be opened",
    diskFull: 'There is not enough free space on this phone.',
    interrupted: 'It was interrupted. Keep Veilcut open and try again.',
    decoderUnavailable: 'Another app is using the video decoder. Close it and try again.',
    videoTooLong: 'Videos can be up to 10 minutes long. Trim this one first.',
    mediaTooLarge: 'This resolution is too high to edit.',
    tooManyEffects: 'This project has too many effects. Delete some first.',
    photoAccessDenied: 'Allow photo access for Veilcut in Settings.',
    mediaMissing: "This project's photo or video is missing.",
    projectDamaged: "This project is damaged and can't be opened.",
    projectTooNew: 'This project needs a newer version of Veilcut.',
    writeFailed: "The file couldn't be written.",
    renderFailed: "The effects couldn't be drawn.",
    outputInvalid: 'The result was incomplete, so it was discarded.',
    cameraFailed: 'The camera stopped working. Try again.',
    unknown: 'Something went wrong. Try again.',
  } satisfies Record<ErrorCode, string>,
};
