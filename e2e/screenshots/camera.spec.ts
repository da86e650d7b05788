import { test } from './screenshotTest';

test('camera', async ({ app }) => {
  const { camera, common, projects } = app.text;
  async function openCamera(query: string) {
    await app.launch(query);
    await app.tap(projects.camera);
  }

  await openCamera('deny=camera');
  await app.capture('camera-denied');

  await openCamera('camera=crash');
  await app.capture('crash');

  await openCamera('camera=none');
  await app.capture('camera-unavailable');

  await openCamera('deny=microphone');
  await app.getControl(camera.takePhoto).waitFor();
  await app.capture('camera-photo');
  await app.tap(common.mediaTypes.video, 'radio');
  await app.capture('camera-microphone-denied');
  await app.tap(camera.startRecording);
  await app.capture('camera-recording');

  await openCamera('camera=interrupted');
  await app.tap(common.mediaTypes.video, 'radio');
  await app.tap(camera.startRecording);
  await app.waitForEditor();
  await app.capture('camera-interrupted');
});
