import { screen } from '@testing-library/react-native';
import { createTestServices } from '../fakes/createTestServices';
import { changeAppState, press, renderApp } from '../support/renderApp';

test('writes pending edits when the app leaves the foreground', async () => {
  const { projectStore } = await renderApp();
  const flushProjects = jest.spyOn(projectStore, 'flushProjects');

  await changeAppState('background');

  expect(flushProjects).toHaveBeenCalled();
});

test('offers a way back after a screen throws', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation(() => {});
  const services = createTestServices();
  services.cameraCapture.CameraView = () => {
    throw new Error('The native view is missing');
  };
  await renderApp(services);

  await press('Camera');
  await press('Back to projects');

  expect(await screen.findByText('No projects yet')).toBeOnTheScreen();
  consoleError.mockRestore();
});

test("follows the first of the device's languages that it has", async () => {
  const services = createTestServices();
  services.deviceLocale.languageTags = ['fr-FR', 'de-CH', 'en-US'];

  await renderApp(services);

  expect(screen.getByText('Noch keine Projekte')).toBeOnTheScreen();
});
