import { SETTINGS } from '../testing/packets';
import { BitrateController } from './BitrateController';

const buildCongestedSamples = (count, sentBitrate) => Array(count).fill({ isCongested: true, sentBitrate });
const buildClearSamples = count => Array(count).fill({ isCongested: false, sentBitrate: 0 });

function computeBitrate(samples) {
  const controller = new BitrateController(SETTINGS);
  samples.forEach(sample => controller.addSample(sample));
  return controller.videoBitrate;
}

it('falls to 80% of the throughput that audio leaves', () => {
  expect(computeBitrate(buildCongestedSamples(1, 2_128_000))).toBe(1_600_000);
});

it('falls by at most half in one sample', () => {
  expect(computeBitrate(buildCongestedSamples(1, 0))).toBe(1_500_000);
});

it('stays at or above minVideoBitrate', () => {
  expect(computeBitrate(buildCongestedSamples(20, 0))).toBe(400_000);
});

it('rises one step after five clear samples', () => {
  expect(computeBitrate([...buildCongestedSamples(1, 0), ...buildClearSamples(5)])).toBe(1_750_000);
});

it('stays at or below maxVideoBitrate', () => {
  expect(computeBitrate([...buildCongestedSamples(1, 0), ...buildClearSamples(100)])).toBe(3_000_000);
});
