import { screen } from '@testing-library/react-native';
import { createTestServices } from '../fakes/createTestServices';
import { press, pressAndroidBack, renderApp } from '../support/renderApp';
import { seedProject } from '../support/seedProjects';

beforeEach(async () => {
  const services = createTestServices();
  await seedProject(services);
  await renderApp(services);
});

test.each([
  ['the Editor', /^Video, /],
  ['the Camera', 'Camera'],
  ['Settings', 'Settings'],
])("Android's back button returns from %s to the projects", async (_screenName, buttonName) => {
  await press(buttonName);
  expect(screen.queryByRole('button', { name: 'Import' })).not.toBeOnTheScreen();

  await pressAndroidBack();

  expect(await screen.findByRole('button', { name: 'Import' })).toBeOnTheScreen();
});

test("Android's back button leaves the app from the projects", async () => {
  expect(await pressAndroidBack()).toBe(false);
});
