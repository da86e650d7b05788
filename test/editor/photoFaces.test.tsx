import { screen } from '@testing-library/react-native';
import { press } from '../support/renderApp';
import { chooseTool, findTwoFaces, openPhoto, readSavedEffectSet } from './editorDriver';

test('each face on a photo becomes a single-frame effect', async () => {
  const services = await openPhoto();

  await findTwoFaces(services);

  expect((await readSavedEffectSet(services)).effects).toMatchObject([
    { label: 'Face 1', startMs: 0, endMs: 0 },
    { label: 'Face 2', startMs: 0, endMs: 0 },
  ]);
});

test('the panel says why a face that fills the photo is solid', async () => {
  const services = await openPhoto();
  services.faceDetector.setFaces([{ x: 0.1, y: 0.05, w: 0.8, h: 0.9 }]);
  await chooseTool('Auto Faces');

  await press(/^Face 1, Solid/);

  expect(screen.getByText(/This face is so large/)).toBeOnTheScreen();
});
