import {chunk, groupBy} from 'es-toolkit';

/** The engine runs one graph search per point on the shorter side of a matrix. */
const MAX_SEARCH_COUNT = 10;

export interface MatrixChunk<Point> {
  sources: Point[];
  targets: Point[];
}

function splitShorterSide<Point>({sources, targets}: MatrixChunk<Point>): MatrixChunk<Point>[] {
  return sources.length <= targets.length
    ? chunk(sources, MAX_SEARCH_COUNT).map(part => ({sources: part, targets}))
    : chunk(targets, MAX_SEARCH_COUNT).map(part => ({sources, targets: part}));
}

/** Covers exactly the missing cells with small rectangles. One new point gives one row and one column. */
export function getMissingChunks<Point>(
  points: Point[],
  isMissing: (source: Point, target: Point) => boolean,
): MatrixChunk<Point>[] {
  const sourceGroups = groupBy(points, source =>
    points.map(target => (isMissing(source, target) ? 'x' : '-')).join(''),
  );
  return Object.entries(sourceGroups).flatMap(([missingMask, sources]) =>
    splitShorterSide({
      sources,
      targets: points.filter((_target, index) => missingMask[index] === 'x'),
    }),
  );
}
