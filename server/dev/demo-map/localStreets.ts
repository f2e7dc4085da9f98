import {measureMetres, offsetPoint, type Point} from './plane.ts';
import {SUBURBS, type Suburb} from './suburbs.ts';

const GRID_RADIUS_METRES = 2100;
const SAMPLE_SPACING_METRES = 70;
/** Streets run this far into the next suburb, where they cross its streets. */
const BORDER_OVERLAP_METRES = 170;
const MIN_SAMPLE_COUNT = 4;

const STREET_NAMES =
  `Crown Albion Queen Sussex Wattle Station Church Park Railway Elizabeth Albert Denison Macquarie Bligh Hunter
  Phillip Arthur Edward Wentworth Mitchell Lawson Banksia Waratah Acacia Grevillea Myrtle Cedar Jacaranda Boronia Harbour Ocean
  Bayview Hill Spring Market Union Wellington Nelson Cook Flinders Sturt Oxley Hume Barton Deakin Curtin Chifley Windsor Richmond
  Camden Berry Foster Gordon Stanley Russell Clarence Kent York Pitt Riley Bourke Reservoir Garden Orchard Mill Quarry Ferry`.split(
    /\s+/,
  );
const STREET_TYPES = ['Street', 'Street', 'Avenue', 'Street', 'Road', 'Street', 'Parade'];

export interface LocalStreet {
  name: string;
  suburb: Suburb;
  points: Point[];
}

export function findNearestSuburb(point: Point): Suburb {
  return SUBURBS.reduce((nearest, suburb) =>
    measureMetres(point, suburb.centre) < measureMetres(point, nearest.centre) ? suburb : nearest,
  );
}

/** Samples one slightly curved grid line, `offsetMetres` to the side of `centre`. */
function sampleGridLine(centre: Point, bearing: number, offsetMetres: number): Point[] {
  const points: Point[] = [];
  for (
    let along = -GRID_RADIUS_METRES;
    along <= GRID_RADIUS_METRES;
    along += SAMPLE_SPACING_METRES
  ) {
    const across = offsetMetres + 35 * Math.sin(along / 520 + offsetMetres / 900);
    points.push(
      offsetPoint(
        centre,
        along * Math.cos(bearing) - across * Math.sin(bearing),
        along * Math.sin(bearing) + across * Math.cos(bearing),
      ),
    );
  }
  return points;
}

/** Returns the runs of consecutive points that satisfy `isIncluded`. */
function splitLine(points: Point[], isIncluded: (point: Point) => boolean): Point[][] {
  const runs: Point[][] = [[]];
  for (const point of points) {
    if (isIncluded(point)) {
      runs.at(-1)?.push(point);
    } else {
      runs.push([]);
    }
  }
  return runs.filter(run => run.length >= MIN_SAMPLE_COUNT);
}

/** Gives each suburb a grid with its own bearing, clipped to the land nearest to its centre. */
export function generateLocalStreets(isBuildable: (point: Point) => boolean): LocalStreet[] {
  return SUBURBS.flatMap((suburb, suburbIndex) => {
    const measureGap = (other: Suburb): number => measureMetres(suburb.centre, other.centre);
    // Nearest first, since those rule out most points.
    const neighbours = SUBURBS.filter(other => measureGap(other) < 2.5 * GRID_RADIUS_METRES).sort(
      (a, b) => measureGap(a) - measureGap(b),
    );
    function isInSuburb(point: Point): boolean {
      const distanceMetres = measureMetres(point, suburb.centre) - BORDER_OVERLAP_METRES;
      return (
        neighbours.every(other => distanceMetres <= measureMetres(point, other.centre)) &&
        isBuildable(point)
      );
    }

    const bearing = 0.12 + 0.45 * Math.sin(suburbIndex * 2.4);
    const lines: Point[][] = [];
    for (const [lineBearing, spacingMetres] of [
      [bearing, 165],
      [bearing + Math.PI / 2, 235],
    ] as const) {
      for (
        let offset = -GRID_RADIUS_METRES;
        offset <= GRID_RADIUS_METRES;
        offset += spacingMetres
      ) {
        const irregularOffset = offset + 35 * Math.sin(offset + suburbIndex);
        lines.push(
          ...splitLine(sampleGridLine(suburb.centre, lineBearing, irregularOffset), isInSuburb),
        );
      }
    }
    return lines.map((points, lineIndex) => {
      const nameIndex = (suburbIndex * 17 + lineIndex) % STREET_NAMES.length;
      return {
        name: `${STREET_NAMES[nameIndex]} ${STREET_TYPES[nameIndex % STREET_TYPES.length]}`,
        suburb,
        points,
      };
    });
  });
}
