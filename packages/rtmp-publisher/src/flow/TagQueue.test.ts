import fc from 'fast-check';
import { PROPERTY_OPTIONS } from '../testing/packets';
import { MAX_QUEUED_BYTES, TagQueue } from './TagQueue';

const buildTag = (kind, timestampMs, byteCount = 1) => ({ kind, timestampMs, body: new Uint8Array(byteCount) });

function listRemainingKinds(tags) {
  const queue = new TagQueue(() => {});
  tags.forEach(tag => queue.enqueue(tag));
  const kinds = [];
  for (let tag = queue.dequeue(); tag; tag = queue.dequeue()) kinds.push(tag.kind);
  return kinds;
}

const steps = fc.array(
  fc.record({
    kind: fc.constantFrom('keyframe', 'interFrame', 'interFrame', 'audioFrame'),
    byteCount: fc.constantFrom(400, 12_000, 300_000),
    dequeueCount: fc.constantFrom(0, 0, 0, 2),
  }),
  { maxLength: 60, size: 'max' },
);

function runSteps(generatedSteps) {
  const queue = new TagQueue(() => {});
  const tags = generatedSteps.map(({ kind, byteCount }, index) => buildTag(kind, index * 200, byteCount));
  const sentTags = new Set();
  let peakBytes = 0;
  generatedSteps.forEach(({ dequeueCount }, index) => {
    queue.enqueue(tags[index]);
    peakBytes = Math.max(peakBytes, queue.queuedBytes);
    for (let count = 0; count < dequeueCount; count++) sentTags.add(queue.dequeue());
  });
  return { frames: tags.filter(tag => tag.kind !== 'audioFrame'), sentTags, peakBytes };
}

it('drops late video and keeps audio and headers', () => {
  const tags = [buildTag('videoHeader', 0), buildTag('keyframe', 0), buildTag('audioFrame', 2001)];

  expect(listRemainingKinds(tags)).toEqual(['videoHeader', 'audioFrame']);
});

it('resumes video at the next keyframe', () => {
  const kinds = listRemainingKinds([
    ...[buildTag('keyframe', 0), buildTag('interFrame', 2001), buildTag('interFrame', 2033)],
    ...[buildTag('keyframe', 2066), buildTag('interFrame', 2100)],
  ]);

  expect(kinds).toEqual(['keyframe', 'interFrame']);
});

it('never exceeds its byte limit', () => {
  fc.assert(
    fc.property(steps, generated => runSteps(generated).peakBytes <= MAX_QUEUED_BYTES),
    { ...PROPERTY_OPTIONS, numRuns: 100 },
  );
});

it('never sends an inter frame whose predecessor was dropped', () => {
  fc.assert(
    fc.property(steps, generated => {
      const { frames, sentTags } = runSteps(generated);
      return frames.every(
        (frame, index) =>
          index === 0 || frame.kind === 'keyframe' || !sentTags.has(frame) || sentTags.has(frames[index - 1]),
      );
    }),
    { ...PROPERTY_OPTIONS, numRuns: 100 },
  );
});
