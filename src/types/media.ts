export type {
  DetectedFace,
  FrameExtractorOptions,
  OutputCodec,
  PhotoMetadata,
  PixelFrame,
  SeekMode,
  SourceCodec,
  VideoMetadata,
  VideoEncodingOptions,
  VideoSessionOptions,
} from 'veilcut-media-engine';
