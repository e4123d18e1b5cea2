import meanBy from 'lodash/meanBy';
import sumBy from 'lodash/sumBy';

interface Point {
  x: number;
  y: number;
}

interface Line {
  slope: number;
  intercept: number;
}

/** Returns the least-squares line of the non-empty `points`, horizontal if they share one `x`. */
export function fitLine(points: readonly Point[]): Line {
  const meanX = meanBy(points, ({ x }) => x);
  const meanY = meanBy(points, ({ y }) => y);
  const sumOfSquares = sumBy(points, ({ x }) => (x - meanX) ** 2);
  const sumOfProducts = sumBy(points, ({ x, y }) => (x - meanX) * (y - meanY));
  const slope = sumOfSquares === 0 ? 0 : sumOfProducts / sumOfSquares;
  return { slope, intercept: meanY - slope * meanX };
}
