import {uniqBy} from 'es-toolkit';
import type {RoutingOptions, TravelCost} from '../../adapters/routing/RoutingEngine.ts';
import type {Dependencies} from '../../dependencies.ts';
import type {Coordinates} from '../../lib/geo.ts';
import {getMissingChunks} from './matrixChunks.ts';
import {toPointKey} from './pointKey.ts';
import {readCells, writeCells, type MatrixCell} from './storedCells.ts';

const ZERO_COST: TravelCost = {distanceMetres: 0, durationSeconds: 0};

/** One row and one column per point. A cell is null if no road joins its points. */
export type TravelMatrix = (TravelCost | null)[][];

interface MatrixOptions extends RoutingOptions {
  /** Checked before each chunk. The chunks already computed stay stored. */
  signal?: AbortSignal;
  /** Called after each chunk with the fraction of chunks done, from 0 to 1. */
  onProgress?: (fraction: number) => Promise<void> | void;
}

/** Returns the travel costs between all `points`. Only missing cells are computed, and they are stored. */
export async function getTravelMatrix(
  {database, routingEngine, clock}: Pick<Dependencies, 'database' | 'routingEngine' | 'clock'>,
  points: Coordinates[],
  {avoidTolls, signal, onProgress}: MatrixOptions,
): Promise<TravelMatrix> {
  if (routingEngine.hasFastMatrix) {
    return routingEngine.getMatrix(points, points, {avoidTolls});
  }
  const keyedPoints = points.map(point => ({point, key: toPointKey(point)}));
  const costs = new Map(keyedPoints.map(({key}) => [key, new Map<string, TravelCost | null>()]));

  function addCells(cells: MatrixCell[]): void {
    for (const {fromKey, toKey, cost} of cells) {
      costs.get(fromKey)?.set(toKey, fromKey === toKey ? ZERO_COST : cost);
    }
  }

  addCells(await readCells(database, [...costs.keys()], {avoidTolls}, clock.now()));
  const chunks = getMissingChunks(
    uniqBy(keyedPoints, ({key}) => key),
    (source, target) => !costs.get(source.key)?.has(target.key),
  );

  for (const [chunkIndex, {sources, targets}] of chunks.entries()) {
    signal?.throwIfAborted();
    const rows = await routingEngine.getMatrix(
      sources.map(({point}) => point),
      targets.map(({point}) => point),
      {avoidTolls},
    );
    const cells = sources.flatMap((source, rowIndex) =>
      targets.map((target, columnIndex) => ({
        fromKey: source.key,
        toKey: target.key,
        cost: rows[rowIndex]?.[columnIndex] ?? null,
      })),
    );
    await writeCells(database, cells, {avoidTolls}, clock.now());
    addCells(cells);
    await onProgress?.((chunkIndex + 1) / chunks.length);
  }

  return keyedPoints.map(source =>
    keyedPoints.map(target => costs.get(source.key)?.get(target.key) ?? null),
  );
}
