import { analyzeScene, createFaceBox, getReasons, isBetween, type Person } from './scene';

const CENTER_BOX = createFaceBox(0.5);

function analyzePerson(person: Person) {
  return analyzeScene({ durationMs: 3000, people: [person] });
}

function createUndetectedPerson(startMs: number, endMs: number): Person {
  return {
    getBox: () => CENTER_BOX,
    getConfidence: timestampMs => (isBetween(timestampMs, startMs, endMs) ? 0 : 1),
  };
}

test('a face that is detected throughout has no marker', async () => {
  expect(getReasons(await analyzePerson({ getBox: () => CENTER_BOX }))).toEqual([]);
});

test('a face that enters and leaves at the edges has no marker', async () => {
  const results = await analyzePerson({
    getBox: timestampMs => createFaceBox(timestampMs / 1000 - 1),
  });

  expect(getReasons(results)).toEqual([]);
});

test('a face that appears and disappears inside the frame is marked at both ends', async () => {
  const [result] = await analyzePerson({
    getBox: timestampMs => (isBetween(timestampMs, 1000, 2000) ? CENTER_BOX : undefined),
  });

  expect(result.reviewMarkers).toMatchObject([
    { reason: 'faceBegan', startMs: result.startMs },
    { reason: 'faceEnded', endMs: result.endMs },
  ]);
});

test('a long gap in the detections is marked inside the gap', async () => {
  const [result] = await analyzePerson(createUndetectedPerson(700, 2300));

  const [marker] = result.reviewMarkers;
  expect(marker.reason).toBe('gapBridged');
  expect(marker.startMs).toBeGreaterThan(700);
  expect(marker.endMs).toBeLessThan(2300);
});

test('a short gap in the detections is not marked', async () => {
  expect(getReasons(await analyzePerson(createUndetectedPerson(1000, 1300)))).toEqual([]);
});

test('a face that only the tracker follows to the end of the clip is marked', async () => {
  const results = await analyzePerson(createUndetectedPerson(1000, 3000));

  expect(getReasons(results)).toEqual(['lowConfidence']);
});
