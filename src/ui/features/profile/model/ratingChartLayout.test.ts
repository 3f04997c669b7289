import fc from 'fast-check';
import { computeRatingChartLayout, findNearestPointIndex } from './ratingChartLayout';

describe('computeRatingChartLayout', () => {
  it('draws grid lines at round ratings that enclose the series', () => {
    const { gridLines } = computeRatingChartLayout([1000, 1093, 1184], 300, 140);

    expect(gridLines.map(line => line.rating)).toEqual([1000, 1100, 1200]);
  });

  it('keeps every point inside the chart, also for a constant series', () => {
    const ratingsArbitrary = fc.array(fc.integer({ min: 600, max: 1800 }), { minLength: 2, maxLength: 21 });
    const property = fc.property(ratingsArbitrary, ratings =>
      computeRatingChartLayout(ratings, 300, 140).points.every(({ x, y }) => x >= 0 && x <= 300 && y >= 0 && y <= 140),
    );

    fc.assert(property, { seed: 4, examples: [[[1000, 1000]]] });
  });
});

describe('findNearestPointIndex', () => {
  const { points } = computeRatingChartLayout([1000, 1012, 1030], 300, 140);

  it('selects the point closest to the touch', () => {
    expect(findNearestPointIndex(points, points[1].x + 20)).toBe(1);
  });

  it('selects the last point for a touch beyond the chart', () => {
    expect(findNearestPointIndex(points, 900)).toBe(2);
  });
});
