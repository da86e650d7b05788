import { addStroke, EMPTY_EFFECT_SET } from '../../src/domain/effectCreation';
import { createProjectStore } from '../../src/services/storage/projectStore';
import { createLatch } from '../fakes/latch';
import { createMemoryFileSystem } from '../fakes/memoryFileSystem';
import { createMemoryKeyValueStore } from '../fakes/memoryKeyValueStore';

const SOURCE = {
  mediaType: 'video',
  sourceUri: '/cache/picked.mp4',
  width: 1920,
  height: 1080,
  durationMs: 5000,
  fps: 30,
  hasAudio: true,
  rotation: 0,
} as const;

function createStorage() {
  const fileSystem = createMemoryFileSystem('/private');
  const keyValueStore = createMemoryKeyValueStore();
  const launchStore = () => createProjectStore({ fileSystem, keyValueStore });
  const store = launchStore();

  async function addProject() {
    fileSystem.files.set(SOURCE.sourceUri, 'video');
    const project = await store.createProject(SOURCE, 'import');
    return { project, effectSet: EMPTY_EFFECT_SET, pendingJob: null };
  }

  /** Collects the paths of one kind of operation from now on. */
  function recordPaths(recordedOperation) {
    const paths: string[] = [];
    fileSystem.setHook(
      (operation, path) => void (operation === recordedOperation && paths.push(path)),
    );
    return paths;
  }

  const { files } = fileSystem;
  return { fileSystem, files, keyValueStore, store, launchStore, addProject, recordPaths };
}

function withStroke({ project, effectSet }, points = [{ x: 0.5, y: 0.5 }]) {
  const context = { project, appearance: { style: 'blur', strength: 60 } as const };
  return {
    project: { ...project, updatedAt: new Date(Date.parse(project.updatedAt) + 1).toISOString() },
    effectSet: addStroke(effectSet, { widthNorm: 0.1, points }, 0, context),
    pendingJob: null,
  };
}

const getPath = ({ project }, revision) => `/private/projects/${project.id}.${revision}.json`;
const listProjectFiles = files => [...files.keys()].filter(path => path.includes('/projects/'));

describe('saving', () => {
  test('replaces the old revision with a new one', async () => {
    const { store, files, addProject } = createStorage();
    const stored = await addProject();
    await store.saveProject(withStroke(stored));
    expect(listProjectFiles(files)).toEqual([getPath(stored, 2)]);
  });

  test('coalesces the saves that arrive during a write', async () => {
    const { store, launchStore, fileSystem, files, addProject } = createStorage();
    let stored = withStroke(await addProject());
    const latch = createLatch();
    fileSystem.setHook(latch.wait);
    const saves = [store.saveProject(stored)];
    await latch.reached;
    for (let index = 0; index < 20; index += 1) {
      stored = withStroke(stored);
      saves.push(store.saveProject(stored));
    }
    latch.release();
    await Promise.all(saves);
    expect(listProjectFiles(files)).toEqual([getPath(stored, 3)]);
    expect(await launchStore().loadProject(stored.project.id)).toEqual(stored);
  });

  test('serializes a stroke only once', async () => {
    const { store, addProject } = createStorage();
    const toJSON = jest.fn(() => ({ x: 0.5, y: 0.5 }));
    const stored = withStroke(await addProject(), [{ x: 0.5, y: 0.5, toJSON }]);
    await store.saveProject(stored);
    await store.saveProject(withStroke(stored));
    expect(toJSON).toHaveBeenCalledTimes(1);
  });

  test('writes a large project in several chunks that load as one', async () => {
    const { store, launchStore, addProject, recordPaths } = createStorage();
    const points = Array.from({ length: 5000 }, (_, index) => ({ x: index / 5003, y: 1 / 3 }));
    const stored = withStroke(await addProject(), points);
    const appendedPaths = recordPaths('appendText');
    await store.saveProject(stored);
    expect(appendedPaths.length).toBeGreaterThan(5);
    expect(await launchStore().loadProject(stored.project.id)).toEqual(stored);
  });

  test('refuses a state that could not be loaded, and keeps the last good file', async () => {
    const { store, launchStore, addProject } = createStorage();
    const stored = await addProject();
    await expect(store.saveProject(withStroke(stored, [{ x: NaN, y: 0 }]))).rejects.toThrow(
      'finite',
    );
    expect(await launchStore().loadProject(stored.project.id)).toEqual(stored);
  });

  test('stores paths that survive a move of the private directory', async () => {
    const { files, keyValueStore, store, addProject } = createStorage();
    const { project } = await addProject();
    await store.saveThumbnail(project, btoa('jpeg'));
    const fileSystem = createMemoryFileSystem('/moved');
    files.forEach((text, path) => fileSystem.files.set(path.replace('/private', '/moved'), text));

    const moved = await createProjectStore({ fileSystem, keyValueStore }).loadProject(project.id);
    expect(fileSystem.files.get(moved.project.sourceUri)).toBe('video');
    expect(fileSystem.files.get(moved.project.thumbnailUri!)).toBe('jpeg');
  });

  test('ignores a thumbnail that an edit has overtaken', async () => {
    const { store, addProject } = createStorage();
    const stored = await addProject();
    await store.saveProject(withStroke(stored));
    await store.saveThumbnail(stored.project, btoa('without the stroke'));
    expect(await store.listProjects()).toMatchObject([{ thumbnailUri: null }]);
  });
});

describe('revisions', () => {
  test('a torn revision falls back to the previous one, and can be saved over', async () => {
    const { files, launchStore, addProject } = createStorage();
    const stored = await addProject();
    files.set(getPath(stored, 2), files.get(getPath(stored, 1))!.slice(0, 40));
    const store = launchStore();
    expect(await store.loadProject(stored.project.id)).toEqual(stored);

    await store.saveProject(withStroke(stored));
    expect(listProjectFiles(files)).toEqual([getPath(stored, 3)]);
  });

  test('revision 10 is newer than revision 9', async () => {
    const { files, store, launchStore, addProject } = createStorage();
    const stored = await addProject();
    const oldText = files.get(getPath(stored, 1))!;
    await store.saveProject(withStroke(stored));
    files.set(getPath(stored, 9), oldText).set(getPath(stored, 10), files.get(getPath(stored, 2))!);
    expect((await launchStore().loadProject(stored.project.id)).effectSet.effects).toHaveLength(1);
  });

  test('a newer format does not fall back to an older revision', async () => {
    const { files, launchStore, addProject } = createStorage();
    const stored = await addProject();
    files.set(getPath(stored, 2), '{"formatVersion":2}');
    await expect(launchStore().loadProject(stored.project.id)).rejects.toMatchObject({
      code: 'projectTooNew',
    });
  });

  test('a read error does not mark the project as damaged', async () => {
    const { fileSystem, store, addProject } = createStorage();
    const stored = await addProject();
    fileSystem.setHook(() => Promise.reject(new Error('I/O error')));
    await expect(store.loadProject(stored.project.id)).rejects.toThrow('I/O error');
    expect(await store.listProjects()).toMatchObject([{ isReadable: true }]);
  });
});

describe('the index', () => {
  test('lists 500 projects without reading a file', async () => {
    const { launchStore, addProject, recordPaths } = createStorage();
    for (let index = 0; index < 500; index += 1) {
      await addProject();
    }
    const readPaths = recordPaths('readText');
    expect(await launchStore().listProjects()).toHaveLength(500);
    expect(readPaths).toEqual([]);
  });

  test.each(['[{"id":', '[{"id":7}]', 'null', '[]'])('is rebuilt from %s', async damagedIndex => {
    const { store, launchStore, keyValueStore, addProject } = createStorage();
    await addProject();
    const summaries = await store.listProjects();
    keyValueStore.items.set('projectIndex', damagedIndex);
    expect(await launchStore().listProjects()).toEqual(summaries);
  });

  test('reads only the project whose entry is stale', async () => {
    const { store, launchStore, keyValueStore, addProject, recordPaths } = createStorage();
    await addProject();
    const edited = withStroke(await addProject());
    keyValueStore.setHook(() => Promise.reject(new Error('The database is full')));
    await store.saveProject(edited);
    keyValueStore.setHook(undefined);

    const readPaths = recordPaths('readText');
    const { id, updatedAt } = edited.project;
    expect(await launchStore().listProjects()).toContainEqual(
      expect.objectContaining({ id, updatedAt }),
    );
    expect(readPaths).toEqual([getPath(edited, 2)]);
  });

  test('forgets a project whose files are gone', async () => {
    const { files, launchStore, addProject } = createStorage();
    await addProject();
    files.clear();
    expect(await launchStore().listProjects()).toEqual([]);
  });
});

describe.each([
  ['projectDamaged', '{"formatVersion":1,"proj'],
  ['projectTooNew', '{"formatVersion":2,"layers":[]}'],
])('a file that is %s', (code, text) => {
  async function launchWithUnreadableFile() {
    const storage = createStorage();
    const readable = await storage.addProject();
    const unreadable = await storage.addProject();
    storage.files.set(getPath(unreadable, 1), text);
    storage.keyValueStore.items.clear();
    return { ...storage, store: storage.launchStore(), readable, unreadable };
  }

  test('gives that cause when it is opened', async () => {
    const { store, unreadable } = await launchWithUnreadableFile();
    await expect(store.loadProject(unreadable.project.id)).rejects.toMatchObject({ code });
  });

  test('stays as a card beside the other projects', async () => {
    const { store, readable, unreadable } = await launchWithUnreadableFile();
    const summaries = await store.listProjects();
    expect(Object.fromEntries(summaries.map(({ id, isReadable }) => [id, isReadable]))).toEqual({
      [readable.project.id]: true,
      [unreadable.project.id]: false,
    });
  });

  test('is never overwritten, and keeps its media', async () => {
    const { store, files, unreadable } = await launchWithUnreadableFile();
    const filesBefore = new Map(files);
    await store.saveProject(withStroke(unreadable));
    expect(files).toEqual(filesBefore);
  });

  test('can be deleted with its media', async () => {
    const { store, files, unreadable } = await launchWithUnreadableFile();
    await store.deleteProject(unreadable.project.id);
    expect([...files.keys()].filter(path => path.includes(unreadable.project.id))).toEqual([]);
  });

  test('is marked on its card once an open has found that out', async () => {
    const { store, files, addProject } = createStorage();
    const stored = await addProject();
    files.set(getPath(stored, 1), text);
    await expect(store.loadProject(stored.project.id)).rejects.toMatchObject({ code });
    expect(await store.listProjects()).toMatchObject([{ isReadable: false }]);
  });
});

describe('the sweep at launch', () => {
  test.each(['imports/lost.mp4', 'thumbnails/lost.1.jpg', 'projects/lost.1.json.partial'])(
    'deletes %s',
    async path => {
      const { files, store } = createStorage();
      files.set(`/private/${path}`, 'left behind');
      expect([await store.listProjects(), files.size]).toEqual([[], 0]);
    },
  );

  test('keeps a capture, and offers it for recovery', async () => {
    const { files, store } = createStorage();
    files.set('/private/captures/lost.jpg', 'photo');
    expect(await store.listOrphanCaptures()).toEqual([
      { path: '/private/captures/lost.jpg', mediaType: 'photo' },
    ]);
    expect(files.size).toBe(1);
  });
});
