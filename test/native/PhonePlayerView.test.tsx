import { render } from '@testing-library/react-native';
import { createRef } from 'react';
import Video from 'react-native-video';
import { PhonePlayerView } from '../../src/services/native/PhonePlayerView';

jest.mock('react-native-video', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  SelectedVideoTrackType: { DISABLED: 'disabled' },
}));

/** Returns the props that the library's view received. */
function renderPlayer(overrides) {
  render(<PhonePlayerView sourcePath="/a b.mov" isPlaying output="sound" {...overrides} />);
  return Video.mock.lastCall[0];
}

test('plays the file by its URI', () => {
  expect(renderPlayer()).toMatchObject({ source: { uri: 'file:///a%20b.mov' }, paused: false });
});

test('shows the unmasked picture neither on screen nor over AirPlay', () => {
  expect(renderPlayer()).toMatchObject({
    style: { width: 0, height: 0, opacity: 0 },
    selectedVideoTrack: { type: 'disabled' },
    allowsExternalPlayback: false,
  });
});

test('keeps the video track for the picture output', () => {
  expect(renderPlayer({ output: 'picture' }).selectedVideoTrack).toBeUndefined();
});

test('reports progress in milliseconds', () => {
  const onProgress = jest.fn();

  renderPlayer({ onProgress }).onProgress({ currentTime: 1.5, playableDuration: 4 });

  expect(onProgress).toHaveBeenCalledWith(1500);
});

test('seeks in seconds', () => {
  const ref = createRef();
  const seek = jest.fn();
  renderPlayer({ ref }).ref.current = { seek };

  ref.current.seekTo(2500);

  expect(seek).toHaveBeenCalledWith(2.5);
});

test("wraps the library's error object in an Error", () => {
  const onError = jest.fn();

  renderPlayer({ onError }).onError({ error: { errorCode: '24003' } });

  expect(onError.mock.lastCall[0].message).toContain('24003');
});
