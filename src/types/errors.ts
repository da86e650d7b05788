/** The causes that the interface can name. Each has a message in the `errors` namespace. */
export type ErrorCode =
  | 'unsupportedFile'
  | 'diskFull'
  | 'interrupted'
  | 'decoderUnavailable'
  | 'videoTooLong'
  | 'mediaTooLarge'
  | 'tooManyEffects'
  | 'photoAccessDenied'
  | 'mediaMissing'
  | 'projectDamaged'
  | 'projectTooNew'
  | 'writeFailed'
  | 'renderFailed'
  | 'outputInvalid'
  | 'cameraFailed'
  | 'unknown';
