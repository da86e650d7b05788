export const camera = {
  mode: 'Camera mode',
  takePhoto: 'Take photo',
  startRecording: 'Start recording',
  stopRecording: 'Stop recording',
  flip: 'Switch camera',
  flash: 'Flash',
  recordingTime: 'Recording time {{time}}',
  settings: 'Settings',
  microphoneDenied: 'The microphone is off, so videos have no sound.',
  denied: {
    title: 'Camera access is off',
    body: 'Allow the camera in Settings to shoot here. What you shoot stays on this phone.',
  },
  unavailable: {
    title: 'No camera found',
    body: 'You can still import a photo or a video from your library.',
    action: 'Back to projects',
  },
};
