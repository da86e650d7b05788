import { screen } from '@testing-library/react-native';
import { createTestServices } from '../fakes/createTestServices';
import { press, renderApp } from '../support/renderApp';
import { seedProject } from '../support/seedProjects';

beforeEach(async () => {
  const services = createTestServices();
  const { sourceUri } = await seedProject(services);
  services.fileSystem.files.delete(sourceUri);
  await renderApp(services);
  await press(/^Video, /);
});

test('a project whose media is missing says so', async () => {
  expect(await screen.findByText("This project's photo or video is missing.")).toBeOnTheScreen();
});

test('a project whose media is missing leads back to its card', async () => {
  await press('Back to projects');

  expect(await screen.findByRole('button', { name: /^Video, / })).toBeOnTheScreen();
});
