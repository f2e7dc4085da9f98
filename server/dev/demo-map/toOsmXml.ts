import type {Road, RoadClass} from './buildMapGeometry.ts';

const ROAD_TAGS: Record<RoadClass, Record<string, string>> = {
  street: {highway: 'residential', maxspeed: '30'},
  mainRoad: {highway: 'primary', maxspeed: '45'},
  motorway: {highway: 'motorway', maxspeed: '80', oneway: 'no', toll: 'yes'},
};

/** Writes OpenStreetMap XML in which roads that share a point share its node. */
export function toOsmXml(roads: Road[]): string {
  const nodeIds = new Map<string, number>();
  const ways = roads.map((road, index) => {
    const references = road.points.map(([lat, lng]) => {
      const attributes = `lat="${lat.toFixed(7)}" lon="${lng.toFixed(7)}"`;
      const nodeId = nodeIds.get(attributes) ?? nodeIds.size + 1;
      nodeIds.set(attributes, nodeId);
      return `<nd ref="${nodeId}"/>`;
    });
    const tags = Object.entries({...ROAD_TAGS[road.roadClass], name: road.name}).map(
      ([key, value]) => `<tag k="${key}" v="${value}"/>`,
    );
    return `<way id="${index + 1}" version="1">${[...new Set(references), ...tags].join('')}</way>`;
  });
  const nodes = [...nodeIds].map(
    ([attributes, nodeId]) => `<node id="${nodeId}" version="1" ${attributes}/>`,
  );
  return [
    '<?xml version="1.0" encoding="UTF-8"?>',
    '<osm version="0.6">',
    ...nodes,
    ...ways,
    '</osm>',
  ].join('\n');
}
