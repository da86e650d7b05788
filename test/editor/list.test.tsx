import { screen } from '@testing-library/react-native';
import { addTrackedEffects, EMPTY_EFFECT_SET } from '../../src/domain/effectCreation';
import { CONTEXT, createResult } from '../domain/effectBuilders';
import { createTestServices } from '../fakes/createTestServices';
import { adjustSlider, getReachableQueries, press, renderApp } from '../support/renderApp';
import { seedProject } from '../support/seedProjects';
import { getRowLabels, startDrag } from './editorDriver';

/** Opens a saved project with one face of 100 ms for each start time. */
async function openFaces(startTimesMs) {
  const services = createTestServices();
  const results = startTimesMs.map(startMs => createResult({ startMs, endMs: startMs + 100 }));
  await seedProject(services, {
    createEffectSet: project =>
      addTrackedEffects(EMPTY_EFFECT_SET, 'face', results, { ...CONTEXT, project }),
  });
  await renderApp(services);
  await press(/^Video, /);
  await screen.findByRole('button', { name: 'Export' });
}

const createStartTimes = count => Array.from({ length: count }, (_, index) => 3 * index);

test('rows are sorted by start time', async () => {
  await openFaces([1500, 200, 900]);

  expect(getRowLabels()).toEqual(['Face 2', 'Face 3', 'Face 1']);
});

test('the list mounts only the first rows of 500', async () => {
  await openFaces(createStartTimes(500));

  expect(screen.getAllByRole('switch').length).toBeLessThan(40);
});

test('the faces sheet mounts only the first faces of 300', async () => {
  await openFaces(createStartTimes(300));

  await press('All faces');

  await screen.findByText('Who stays visible?');
  expect(getReachableQueries().getAllByRole('checkbox').length).toBeLessThan(40);
});

test.each([
  ['up expands', -1000, '3/3'],
  ['down collapses', 1000, '1/3'],
])('a drag %s the list', async (_description, translationY, expectedText) => {
  await openFaces([0]);

  await (await startDrag('drawer', [{ translationY, velocityY: 0 }])).release();

  expect(
    screen.getByRole('adjustable', { name: 'Height of the effect list' }),
  ).toHaveAccessibilityValue({ text: expectedText });
});

test("a tap on a row moves the playhead into the effect's span", async () => {
  await openFaces([1500]);

  await press(/^Face 1,/);

  expect(await screen.findByText('0:01.5')).toBeOnTheScreen();
});

test('a screen reader moves the scrubber by a second', async () => {
  await openFaces([0]);

  await adjustSlider('Position', 'increment');

  expect(await screen.findByText('0:01.0')).toBeOnTheScreen();
});
