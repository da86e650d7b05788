import type { Effect, PenStroke, Track } from '../types/effect';
import {
  checkEffectReferences,
  effectSchema,
  FORMAT_VERSION,
  headerSchema,
  strokeSchema,
  trackSchema,
} from './projectFileSchema';
import type { ProjectFile } from './projectFileTypes';

/** Points or keyframes per call of JSON.stringify. */
const SLICE_LENGTH = 100;
/** A chunk ends at either limit. Each stands for a few milliseconds on Hermes. */
const MAX_CHUNK_LENGTH = 256 * 1024;
const MAX_SERIALIZED_LENGTH_PER_CHUNK = 12 * 1024;

interface ChunkBuffer {
  appendText(text: string, isCached: boolean): void;
  isFull(): boolean;
  takeChunk(): string;
}

export interface ProjectFileSerializer {
  /**
   * The file's JSON in chunks, each produced on demand. Throws on a value that `parseProjectFile`
   * would reject, so that a defect elsewhere cannot replace a good file with a damaged one.
   */
  serializeProjectFile(file: ProjectFile): Iterable<string>;
}

/** The JSON of `{ ...fields, [key]: values }`, with `values` in slices. */
function* serializeWithArray(fields: object, key: string, values: object[]): Iterable<string> {
  yield `${JSON.stringify(fields).slice(0, -1)},"${key}":[`;
  for (let index = 0; index < values.length; index += SLICE_LENGTH) {
    const elements = JSON.stringify(values.slice(index, index + SLICE_LENGTH)).slice(1, -1);
    yield index === 0 ? elements : `,${elements}`;
  }
  yield ']}';
}

function serializeEffect(effect: Effect): Iterable<string> {
  return [JSON.stringify(effectSchema.parse(effect))];
}

function serializeStroke(stroke: PenStroke): Iterable<string> {
  const { points, ...fields } = strokeSchema.parse(stroke);
  return serializeWithArray(fields, 'points', points);
}

function serializeTrack(track: Track): Iterable<string> {
  const { keyframes, ...fields } = trackSchema.parse(track);
  return serializeWithArray(fields, 'keyframes', keyframes);
}

function createChunkBuffer(): ChunkBuffer {
  let texts: string[] = [];
  let length = 0;
  let serializedLength = 0;
  return {
    appendText(text, isCached) {
      texts.push(text);
      length += text.length;
      serializedLength += isCached ? 0 : text.length;
    },
    isFull: () => length >= MAX_CHUNK_LENGTH || serializedLength >= MAX_SERIALIZED_LENGTH_PER_CHUNK,
    takeChunk() {
      const chunk = texts.join('');
      texts = [];
      length = 0;
      serializedLength = 0;
      return chunk;
    },
  };
}

/** Effects, strokes and tracks are immutable, so each is validated and serialized only once. */
export function createProjectFileSerializer(): ProjectFileSerializer {
  const textsByItem = new WeakMap<object, string[]>();

  function* serializeList<Item extends object>(
    buffer: ChunkBuffer,
    key: string,
    items: Item[],
    serializeItem: (item: Item) => Iterable<string>,
  ): Iterable<string> {
    buffer.appendText(`,\n"${key}":[`, true);
    for (let index = 0; index < items.length; index += 1) {
      buffer.appendText(index === 0 ? '\n' : ',\n', true);
      const cachedTexts = textsByItem.get(items[index]);
      const texts: string[] = [];
      for (const text of cachedTexts ?? serializeItem(items[index])) {
        texts.push(text);
        buffer.appendText(text, cachedTexts !== undefined);
        if (buffer.isFull()) {
          yield buffer.takeChunk();
        }
      }
      if (!cachedTexts) {
        textsByItem.set(items[index], texts);
      }
    }
    buffer.appendText(']', true);
  }

  function* serializeProjectFile({ project, effectSet, pendingJob }: ProjectFile) {
    checkEffectReferences(effectSet);
    const header = headerSchema.parse({ formatVersion: FORMAT_VERSION, project, pendingJob });
    const buffer = createChunkBuffer();
    buffer.appendText(JSON.stringify(header).slice(0, -1), false);
    yield* serializeList(buffer, 'effects', effectSet.effects, serializeEffect);
    yield* serializeList(buffer, 'strokes', effectSet.strokes, serializeStroke);
    yield* serializeList(buffer, 'tracks', effectSet.tracks, serializeTrack);
    yield `${buffer.takeChunk()}}\n`;
  }

  return { serializeProjectFile };
}
