import { screen, waitFor } from '@testing-library/react-native';
import { failWith } from '../store/testApp';
import { press } from '../support/renderApp';
import { chooseTool, getRowLabels, openPhoto, tapCanvas } from './editorDriver';

const UNSAVED_TITLE = "Your edits aren't saved yet";

describe('a save on a full disk', () => {
  let services;
  beforeEach(async () => {
    services = await openPhoto();
    await chooseTool('Pen');
    services.fileSystem.setHook(failWith('diskFull'));
    await tapCanvas([0.5, 0.5]);
    await screen.findByText(UNSAVED_TITLE);
  });

  test('names the cause', () => {
    expect(screen.getByText(/not enough free space/)).toBeOnTheScreen();
  });

  test('keeps the edit in the list', () => {
    expect(getRowLabels()).toEqual(['Pen 1']);
  });

  test('succeeds on Retry once there is space', async () => {
    services.fileSystem.setHook(undefined);

    await press('Retry');

    await waitFor(() => expect(screen.queryByText(UNSAVED_TITLE)).not.toBeOnTheScreen());
    expect([...services.fileSystem.files.values()].join()).toContain('"Pen 1"');
  });
});
