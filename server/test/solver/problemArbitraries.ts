import * as fc from 'fast-check';
import type {Job, Problem} from '../../src/solver/problem.ts';

const HOUR = 3600;
const LOCATION_COUNT = 12;

function generateOptional<Value>(arbitrary: fc.Arbitrary<Value>) {
  return fc.option(arbitrary, {nil: undefined, freq: 3});
}

function generateList<Value>(
  arbitrary: fc.Arbitrary<Value>,
  minLength: number,
  maxLength = minLength,
) {
  return fc.array(arbitrary, {minLength, maxLength, size: 'max'});
}

const locationIndex = fc.nat(LOCATION_COUNT - 1);
const isRarelyTrue = fc.nat(4).map(value => value === 4);

/** Asymmetric, with unreachable pairs, and without the triangle inequality. */
const durations = generateList(
  generateList(fc.option(fc.nat(HOUR / 2), {freq: 30}), LOCATION_COUNT),
  LOCATION_COUNT,
);

const stop = fc.record({
  locationIndex,
  serviceDuration: fc.nat(HOUR / 4),
  window: fc.option(
    fc
      .tuple(fc.nat(5 * HOUR), fc.nat(2 * HOUR))
      .map(([start, length]) => ({start, end: start + length})),
  ),
  isFixed: isRarelyTrue,
});

const vehicle = fc.record({
  startLocationIndex: locationIndex,
  endLocationIndex: generateOptional(locationIndex),
  startTime: fc.nat(2 * HOUR),
  endTime: generateOptional(fc.integer({min: HOUR, max: 10 * HOUR})),
  capacity: generateOptional(fc.record({volume: fc.nat(40), weight: fc.nat(40)})),
  maxStopCount: generateOptional(fc.nat(12)),
});

const jobOptions = fc.record({
  kind: fc.constantFrom('delivery', 'collection', 'pair'),
  dropoffOffset: fc.nat(5),
  load: fc.record({volume: fc.nat(12), weight: fc.nat(12)}),
  isPinned: isRarelyTrue,
});

/** Divides the stops among deliveries, collections and pairs whose pickup has the lower index. */
function generateJobs(stopCount: number, vehicleCount: number) {
  return generateList(jobOptions, stopCount).map(options => {
    const stopIndexes = [...options.keys()];
    const jobs: Job[] = [];
    while (stopIndexes.length > 0) {
      const first = stopIndexes.shift()!;
      const {kind, dropoffOffset, load, isPinned} = options[first]!;
      const [second = null] = kind === 'pair' ? stopIndexes.splice(dropoffOffset, 1) : [];
      jobs.push({
        pickupStopIndex: kind === 'delivery' ? null : first,
        dropoffStopIndex: kind === 'delivery' ? first : second,
        load,
        vehicleIndex: isPinned ? first % vehicleCount : undefined,
      });
    }
    return jobs;
  });
}

function generateProblem(
  objective: fc.Arbitrary<Problem['objective']>,
  stopCount: number,
  vehicleCount: number,
): fc.Arbitrary<Problem> {
  return fc.record({
    objective,
    durations,
    stops: generateList(stop, stopCount),
    jobs: generateJobs(stopCount, vehicleCount),
    vehicles: generateList(vehicle, vehicleCount),
  });
}

export function generateRouteProblem(minStopCount: number, maxStopCount: number) {
  return fc
    .integer({min: minStopCount, max: maxStopCount})
    .chain(stopCount => generateProblem(fc.constant('lateness_then_duration'), stopCount, 1));
}

export function generateFleetProblem() {
  const objective = fc.constantFrom('vehicles_then_duration', 'duration');
  return fc
    .tuple(fc.integer({min: 1, max: 30}), fc.integer({min: 1, max: 6}))
    .chain(([stopCount, vehicleCount]) => generateProblem(objective, stopCount, vehicleCount));
}
