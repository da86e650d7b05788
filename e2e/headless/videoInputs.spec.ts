import { expect, test } from '@playwright/test';
import { statSync, truncateSync, writeFileSync } from 'node:fs';
import { getColorAt } from '../../test/contract/contractHelpers';
import {
  decodeFrames,
  getFrameTimestampsMs,
  probeStreams,
  readMetadataTags,
  runExiftool,
  runFfmpeg,
  runFfprobe,
} from './support/ffmpegTools';
import {
  createEffects,
  expectFailure,
  exportMedia,
  getExportArguments,
  getTestPath,
  runHeadless,
} from './support/headlessRunner';
import { createVideo, expectMaskedPicture, getPictureSource } from './support/testPicture';

test.describe('picture', () => {
  for (const [rotation, storingFilter] of [
    [90, 'transpose=cclock'],
    [180, 'hflip,vflip'],
    [270, 'transpose=clock'],
  ]) {
    test(`a clip with rotation ${rotation} exports upright`, () => {
      const path = createVideo('source.mp4', `${getPictureSource()},${storingFilter}`);
      runExiftool`-overwrite_original ${`-Rotation=${rotation}`} ${path}`;

      const outputPath = exportMedia(path);

      expect(probeStreams(outputPath)[0]).toMatchObject({ width: 320, height: 240 });
      expectMaskedPicture(decodeFrames(outputPath));
    });
  }

  for (const transfer of ['arib-std-b67', 'smpte2084']) {
    test(`HEVC with the HDR transfer ${transfer} exports as SDR HEVC in its original colours`, () => {
      const path = getTestPath('source.mov');
      const toHdr = `zscale=min=470bg:tin=709:pin=709:rin=tv:t=${transfer}:p=2020:m=2020_ncl:npl=203`;
      runFfmpeg`-f lavfi -i ${getPictureSource()} -vf ${toHdr} -pix_fmt yuv420p10le -c:v libx265 -x265-params log-level=error
        -color_primaries bt2020 -colorspace bt2020nc -color_trc ${transfer} ${path}`;

      const outputPath = exportMedia(path);

      expect(probeStreams(outputPath)).toMatchObject([
        { codec_name: 'hevc', color_transfer: 'bt709' },
      ]);
      expectMaskedPicture(decodeFrames(outputPath));
    });
  }

  test('a full-range clip keeps its brightness', () => {
    const path = getTestPath('source.mp4');
    runFfmpeg`-f lavfi -i ${getPictureSource()} -pix_fmt yuvj420p ${path}`;
    const [frame] = decodeFrames(exportMedia(path));
    expect(Math.abs(getColorAt(frame, 0.75, 0.25)[1] - 200)).toBeLessThanOrEqual(3);
  });

  for (const { size, width, height } of [
    { size: '321x241', width: 320, height: 240 },
    { size: '4800x300', width: 3840, height: 240 },
  ]) {
    test(`a ${size} clip exports at ${width}x${height}`, () => {
      const path = getTestPath('source.mp4');
      runFfmpeg`-f lavfi -i ${getPictureSource()} -s ${size} -vf setsar=0 -pix_fmt yuv444p ${path}`;

      const outputPath = exportMedia(path);

      expect(probeStreams(outputPath)).toMatchObject([{ width, height }]);
      expectMaskedPicture(decodeFrames(outputPath));
    });
  }

  test('a clip of very low bitrate exports masked and smaller', () => {
    const path = getTestPath('source.mp4');
    const box = { x: 0, y: 0, w: 0.5, h: 0.5 };
    runFfmpeg`-f lavfi -i testsrc2=s=320x240:d=10:r=15 -crf 42 ${path}`;

    const outputPath = exportMedia(path, createEffects({}, box));

    expect(statSync(outputPath).size).toBeLessThan(statSync(path).size);
    const maskedValues = decodeFrames(outputPath).flatMap(frame =>
      getColorAt(frame, 0.25, 0.25).slice(0, 3),
    );
    expect(Math.max(...maskedValues)).toBeLessThan(40);
  });
});

test.describe('timing', () => {
  function expectSameTimestamps(path: string): void {
    const durationMs = Math.ceil(Number(probeStreams(path)[0].duration) * 1000);
    const outputPath = exportMedia(path, createEffects({ endMs: durationMs + 500 }));
    expect(getFrameTimestampsMs(outputPath)).toEqual(getFrameTimestampsMs(path));
    expectMaskedPicture(decodeFrames(outputPath));
  }

  function createVariableRateVideo(): string {
    const path = getTestPath('source.mp4');
    const frameFilter = "select='lt(t,1)+gte(t,2)+not(mod(n,6))'";
    runFfmpeg`-f lavfi -i ${getPictureSource('160x120', 3, 60)} -f lavfi -i sine=d=1,adelay=2000 -vf ${frameFilter}
      -fps_mode passthrough -pix_fmt yuv420p ${path}`;
    return path;
  }

  test('a variable frame rate keeps every timestamp', () => {
    expectSameTimestamps(createVariableRateVideo());
  });

  test('a variable frame rate keeps the duration, and the time of every audio packet', () => {
    const path = createVariableRateVideo();
    const outputPath = exportMedia(path);
    const listAudioPackets = (file: string) =>
      runFfmpeg`-copyts -i ${file} -map 0:a -c copy -f framecrc pipe:1`
        .toString()
        .match(/^0, *-?\d+, *-?\d+/gm);

    expect(probeStreams(outputPath)[0].duration).toBe(probeStreams(path)[0].duration);
    expect(listAudioPackets(outputPath)).toEqual(listAudioPackets(path));
  });

  test('a clip trimmed by an edit list exports none of its hidden frames', () => {
    const fullPath = createVideo(
      'full.mp4',
      `${getPictureSource('320x240', 3)},negate=enable='lt(t,1.25)'`,
    );
    runFfmpeg`-ss 1.3 -i ${fullPath} -c copy ${getTestPath('source.mp4')}`;
    expectSameTimestamps(getTestPath('source.mp4'));
  });

  test('a video track that starts after its audio keeps the offset', () => {
    const fullPath = createVideo('full.mp4');
    runFfmpeg`-itsoffset 0.5 -i ${fullPath} -i ${fullPath} -map 0:v -map 1:a -c copy ${getTestPath('source.mp4')}`;
    expectSameTimestamps(getTestPath('source.mp4'));
  });

  test('a clip of one frame exports', () => {
    expectSameTimestamps(createVideo('source.mp4', getPictureSource('320x240', 0.1)));
  });

  test('a ten-minute recording that overruns by a few frames exports', () => {
    const path = getTestPath('source.mp4');
    runFfmpeg`-f lavfi -i ${getPictureSource('64x48', 600.5, 2)} ${path}`;
    expectSameTimestamps(path);
  });
});

test.describe('audio', () => {
  const getCodecNames = (path: string) => probeStreams(path).map(stream => stream.codec_name);

  test('of two audio tracks, the AAC one is kept', () => {
    const path = getTestPath('source.mov');
    runFfmpeg`-i ${createVideo()} -map 0:v -map 0:a -map 0:a -c copy -c:a:0 pcm_s16le ${path}`;
    const hashAudio = (file: string, index: number) =>
      runFfmpeg`-i ${file} -map ${`0:a:${index}`} -c copy -f md5 pipe:1`.toString();

    const outputPath = exportMedia(path);

    expect(getCodecNames(outputPath)).toEqual(['h264', 'aac']);
    expect(hashAudio(outputPath, 0)).toBe(hashAudio(path, 1));
  });

  test('sound that an edit list trims is not hidden in the export', () => {
    const fullPath = createVideo('full.mp4', getPictureSource('320x240', 3));
    runFfmpeg`-ss 2 -i ${fullPath} -c copy ${getTestPath('source.mp4')}`;

    const outputPath = exportMedia(getTestPath('source.mp4'));

    const storedSeconds = runFfprobe`-ignore_editlist 1 -select_streams a -show_entries stream=duration -of csv=p=0 ${outputPath}`;
    expect(Number(storedSeconds.toString())).toBeLessThan(1.1);
  });

  test('another audio codec becomes AAC', () => {
    runFfmpeg`-i ${createVideo()} -c:v copy -c:a pcm_s16le ${getTestPath('source.mov')}`;
    expect(getCodecNames(exportMedia(getTestPath('source.mov')))).toEqual(['h264', 'aac']);
  });

  test('a clip without audio exports without audio', () => {
    runFfmpeg`-i ${createVideo()} -c:v copy -an ${getTestPath('silent.mp4')}`;
    expect(getCodecNames(exportMedia(getTestPath('silent.mp4')))).toEqual(['h264']);
  });

  test('--mute removes the sound', () => {
    expect(getCodecNames(exportMedia(createVideo(), createEffects(), '--mute'))).toEqual(['h264']);
  });
});

test.describe('file', () => {
  test('an export holds no location, device or source date', () => {
    const path = getTestPath('tagged.mp4');
    runFfmpeg`-i ${createVideo()} -c copy -metadata location=+48.8500+002.2900/ -metadata creation_time=2020-01-02T03:04:05Z
      -metadata:s:a handler_name=PhoneModel ${path}`;
    const findPrivateValues = (file: string) =>
      ['48 deg', '2020:01:02', 'PhoneModel'].filter(value =>
        runExiftool`-a -ee --System:all ${file}`.includes(value),
      );

    expect(findPrivateValues(path)).toHaveLength(3);
    expect(findPrivateValues(exportMedia(path))).toEqual([]);
  });

  test('names with spaces, %, a colon and another script work for input and output', () => {
    const outputPath = getTestPath('結果 %d: 50%.mp4');
    runHeadless(
      ...getExportArguments(createVideo('видео 100% %03d: a.mp4'), createEffects(), outputPath),
    );
    expect(readMetadataTags(outputPath).FileType).toBe('MP4');
  });

  test('a clip of over ten minutes is refused', () => {
    runFfmpeg`-f lavfi -i ${getPictureSource('64x48', 602, 1)} ${getTestPath('source.mp4')}`;
    expectFailure(getExportArguments(getTestPath('source.mp4')), 'videoTooLong');
  });

  for (const [indexPosition, movieFlags] of [
    ['start', '+faststart'],
    ['end', '-faststart'],
  ]) {
    test(`a truncated clip with its index at the ${indexPosition} is refused`, () => {
      const path = getTestPath('source.mp4');
      runFfmpeg`-f lavfi -i testsrc2=d=6 -g 25 -movflags ${movieFlags} ${path}`;
      truncateSync(path, Math.floor(statSync(path).size / 2));
      expectFailure(getExportArguments(path), 'unsupportedFile');
    });
  }

  test('an empty file is refused', () => {
    writeFileSync(getTestPath('source.mp4'), '');
    expectFailure(getExportArguments(getTestPath('source.mp4')), 'unsupportedFile');
  });

  test('a file with sound only is refused', () => {
    runFfmpeg`-f lavfi -i sine=d=1 ${getTestPath('source.mp4')}`;
    expectFailure(getExportArguments(getTestPath('source.mp4')), 'no video track');
  });
});
