import { SAMPLES } from '../../dev/samples/samples';
import { runFfmpeg } from '../headless/support/ffmpegTools';
import { getSamplePath } from './previewApp';

const METADATA = {
  location: 'location=+48.8584+002.2945/',
  date: 'creation_time=2021-05-04T10:00:00Z',
};

/** Finds that location or date in exiftool's tags, as JSON. */
export const PRIVATE_TAG_PATTERN = /GPS|"2021:05:04/;

/** The two-people sample, with the location and date that a phone's camera adds. */
export function writeLocatedSample(outputPath: string): void {
  runFfmpeg`-i ${getSamplePath(SAMPLES.people)} -c copy
    -metadata ${METADATA.location} -metadata ${METADATA.date} ${outputPath}`;
}

/** 20 s of 1080p at 29.97 frames a second and a phone's bitrate, with sound, location and date. */
export function writeFullHdClip(outputPath: string): void {
  runFfmpeg`-f lavfi -i testsrc2=size=1920x1080:rate=30000/1001:duration=20
    -f lavfi -i sine=duration=20:sample_rate=48000
    -c:v libx264 -preset ultrafast -bf 2 -b:v 16M -pix_fmt yuv420p -c:a aac
    -metadata ${METADATA.location} -metadata ${METADATA.date} ${outputPath}`;
}
