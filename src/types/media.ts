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

/** A face is found if it reaches both limits. Tiles lower the first one only. */
export interface SmallestFace {
  /** Share of the input's long side. */
  sizeRatio: number;
  /** Input pixels. */
  sizePx: number;
}
