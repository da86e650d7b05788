import { screen } from '@testing-library/react-native';
import { FlatList } from 'react-native';
import { Provider } from 'react-redux';
import { EffectRow } from '../../src/components/editor/list/EffectRow';
import { AppText } from '../../src/components/common/AppText';
import { press } from '../support/renderApp';
import { chooseTool, findTwoFaces, openVideo, scrubThrough, startCanvasDrag } from './editorDriver';

const getStore = () => screen.UNSAFE_getByType(Provider).props.store;

/** A render of the list or of a row gives its children new props objects. */
function getListProps() {
  const list = screen.UNSAFE_getAllByType(FlatList).at(-1);
  const rowText = list.findAllByType(EffectRow.type)[0].findAllByType(AppText)[0];
  return [list.props, rowText.props];
}

async function playToEnd() {
  await press('Play');
  await screen.findByRole('button', { name: 'Play' });
}

describe.each([
  ['playback', playToEnd],
  ['scrubbing', () => scrubThrough(0.1, 0.4, 0.8)],
  ['drawing', () => startCanvasDrag([0.1, 0.1], [0.4, 0.4], [0.8, 0.8])],
])('%s', (_name, performAction) => {
  beforeEach(async () => {
    await findTwoFaces(await openVideo());
    await chooseTool('Pen');
  });

  test('dispatches no Redux action', async () => {
    const listener = jest.fn();
    getStore().subscribe(listener);

    await performAction();

    expect(listener).not.toHaveBeenCalled();
  });

  test('does not render the effect list', async () => {
    const [listProps, rowProps] = getListProps();

    await performAction();

    expect(getListProps()[0]).toBe(listProps);
    expect(getListProps()[1]).toBe(rowProps);
  });
});
