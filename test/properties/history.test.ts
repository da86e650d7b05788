import fc from 'fast-check';
import { commitEdit, redoEdit, undoEdit } from '../../src/store/thunks/editorThunks';
import { flushProject } from '../../src/store/thunks/saveThunks';
import { getToast, launchEditor, reopenAfterRelaunch, type TestApp } from '../store/testApp';
import { applyEdit, editSequence, PROPERTY_OPTIONS } from './editArbitraries';

const TIMEOUT_MS = 60_000;

const getEffectSet = (app: TestApp) => app.getState().editor.effectSet;

/** Returns every state that the edits pass through, as JSON taken at the time. */
function commitEdits(app: TestApp, edits) {
  const states = [JSON.stringify(getEffectSet(app))];
  for (const edit of edits) {
    if (app.dispatch(commitEdit(set => applyEdit(set, app.getState().editor.project!, edit)))) {
      states.push(JSON.stringify(getEffectSet(app)));
    }
  }
  return states;
}

test(
  'after any edits, any walk of undo and redo shows the state of that step',
  () =>
    fc.assert(
      fc.asyncProperty(
        editSequence,
        fc.array(fc.boolean(), { size: 'medium' }),
        async (edits, moves) => {
          const app = await launchEditor();
          const states = commitEdits(app, edits);
          let index = states.length - 1;
          for (const isUndo of [...states.map(() => true), ...states.map(() => false), ...moves]) {
            app.dispatch(isUndo ? undoEdit() : redoEdit());
            index = isUndo ? Math.max(index - 1, 0) : Math.min(index + 1, states.length - 1);
            expect(JSON.stringify(getEffectSet(app))).toBe(states[index]);
          }
        },
      ),
      PROPERTY_OPTIONS,
    ),
  TIMEOUT_MS,
);

test(
  'after any edits and undos, a relaunch loads what the editor showed',
  () =>
    fc.assert(
      fc.asyncProperty(editSequence, fc.nat(3), async (edits, undoCount) => {
        const app = await launchEditor();
        for (const edit of edits) {
          commitEdits(app, [edit]);
          await app.dispatch(flushProject());
          expect(getToast(app)).toBeNull();
        }
        Array.from({ length: undoCount }, () => app.dispatch(undoEdit()));
        await app.dispatch(flushProject());
        expect(getEffectSet(await reopenAfterRelaunch(app))).toEqual(getEffectSet(app));
      }),
      PROPERTY_OPTIONS,
    ),
  TIMEOUT_MS,
);
