export type {
  DetectedFace,
  FrameExtractorOptions,
  OutputCodec,
  PhotoMetadata,
  PixelFrame,
  SeekMode,
  SourceCodec,
  VideoMetadata,
  VideoOutputOptions,
  VideoSessionOptions,
} from 'veilcut-media-engine';
