export interface ChartPoint {
  x: number;
  y: number;
}

export interface RatingChartLayout {
  points: ChartPoint[];
  gridLines: { rating: number; y: number }[];
}

const GRID_STEPS = [10, 20, 50, 100, 200, 500];
const MAX_GRID_INTERVAL_COUNT = 3;

/** Space at the left for the axis labels, and at the other edges for the marker. */
export const CHART_INSET = { left: 36, right: 8, vertical: 10 } as const;

/** Positions `ratings` (at least two) in a chart, between grid lines at round ratings. */
export function computeRatingChartLayout(ratings: number[], width: number, height: number): RatingChartLayout {
  const minRating = Math.min(...ratings);
  const maxRating = Math.max(...ratings);
  const gridStep =
    GRID_STEPS.find(step => Math.ceil(maxRating / step) - Math.floor(minRating / step) <= MAX_GRID_INTERVAL_COUNT) ??
    1000;
  const axisMin = Math.floor(minRating / gridStep) * gridStep;
  const intervalCount = Math.max(1, Math.ceil((maxRating - axisMin) / gridStep));
  const pixelsPerPoint = (height - 2 * CHART_INSET.vertical) / (intervalCount * gridStep);
  const pixelsPerMatch = (width - CHART_INSET.left - CHART_INSET.right) / (ratings.length - 1);
  const getY = (rating: number): number => height - CHART_INSET.vertical - (rating - axisMin) * pixelsPerPoint;

  return {
    points: ratings.map((rating, index) => ({ x: CHART_INSET.left + index * pixelsPerMatch, y: getY(rating) })),
    gridLines: Array.from({ length: intervalCount + 1 }, (_, index) => {
      const rating = axisMin + index * gridStep;
      return { rating, y: getY(rating) };
    }),
  };
}

export function findNearestPointIndex(points: ChartPoint[], x: number): number {
  const distances = points.map(point => Math.abs(point.x - x));
  return distances.indexOf(Math.min(...distances));
}
