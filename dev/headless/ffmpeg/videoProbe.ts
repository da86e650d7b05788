import { statSync } from 'node:fs';
import { AppError } from '../../../src/domain/errors';
import type { VideoMetadata } from '../../../src/types/media';
import { getClockwiseRotation, getVideoInputArguments, runDecodingTool } from './tools';

interface ProbedStream {
  index: number;
  codec_type: string;
  codec_name?: string;
  width: number;
  height: number;
  sample_aspect_ratio?: string;
  time_base: string;
  avg_frame_rate: string;
  start_time?: string;
  duration?: string;
  bit_rate?: string;
  color_space?: string;
  color_transfer?: string;
  disposition: { attached_pic: number };
  side_data_list?: { rotation?: number }[];
}

export interface VideoSource {
  path: string;
  metadata: VideoMetadata;
  streamIndex: number;
  /** Timestamp units in one second. */
  timescale: number;
  isHdr: boolean;
  /** True for HD video without a matrix tag, which players show as BT.709 and FFmpeg as BT.601. */
  isUntaggedHd: boolean;
  /** The track that an export keeps. */
  audio?: { streamIndex: number; isAac: boolean };
}

export const REENCODED_AUDIO_BITRATE = 128_000;
const HDR_TRANSFERS = ['arib-std-b67', 'smpte2084'];
const MIN_HD_SHORT_SIDE = 720;

/** Parses "30000/1001" or "4:3". */
function parseRatio(text = ''): number {
  const [numerator, denominator] = text.split(/[/:]/).map(Number);
  return numerator / denominator;
}

export function probeVideoSource(path: string): VideoSource {
  const report = runDecodingTool(path, 'ffprobe', [
    ...'-v error -of json -show_streams -show_format'.split(' '),
    ...getVideoInputArguments(path),
  ]);
  const { streams, format }: { streams: ProbedStream[]; format: { duration?: string } } =
    JSON.parse(report.toString());
  const video = streams.find(
    stream => stream.codec_type === 'video' && !stream.disposition.attached_pic,
  );
  if (!video) {
    throw new AppError('unsupportedFile', `${path} has no video track`);
  }
  const audioStreams = streams.filter(stream => stream.codec_type === 'audio' && stream.codec_name);
  const audio = audioStreams.find(stream => stream.codec_name === 'aac') ?? audioStreams.at(0);
  const isAac = audio?.codec_name === 'aac';
  const audioBitrate = (isAac && Number(audio.bit_rate)) || REENCODED_AUDIO_BITRATE;

  const rotation = getClockwiseRotation(video.side_data_list);
  const displayWidth = Math.round(video.width * (parseRatio(video.sample_aspect_ratio) || 1));
  // A track can start after 0, and the duration has to reach its last frame.
  const durationSeconds = video.duration
    ? Number(video.start_time ?? 0) + Number(video.duration)
    : Number(format.duration);
  const codec = video.codec_name;
  return {
    path,
    streamIndex: video.index,
    timescale: Math.round(1 / parseRatio(video.time_base)),
    isHdr: HDR_TRANSFERS.includes(video.color_transfer ?? ''),
    isUntaggedHd: !video.color_space && Math.min(video.width, video.height) >= MIN_HD_SHORT_SIDE,
    audio: audio && { streamIndex: audio.index, isAac },
    metadata: {
      width: rotation % 180 === 0 ? displayWidth : video.height,
      height: rotation % 180 === 0 ? video.height : displayWidth,
      rotation,
      durationMs: durationSeconds * 1000,
      frameRate: parseRatio(video.avg_frame_rate),
      codec: codec === 'h264' || codec === 'hevc' ? codec : 'other',
      videoBitrate: Number(video.bit_rate) || (statSync(path).size * 8) / durationSeconds,
      audioBitrate: audio ? audioBitrate : 0,
      hasAudio: audio !== undefined,
    },
  };
}
