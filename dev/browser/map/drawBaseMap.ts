import {once} from 'es-toolkit';
import * as leaflet from 'leaflet';
import {buildMapGeometry, type RoadClass} from '../../../server/dev/demo-map/buildMapGeometry';
import {SUBURBS} from '../../../server/dev/demo-map/suburbs';
import type {MapPalette} from './mapPalettes';

const REFERENCE_ZOOM = 12;
const ROAD_WIDTHS: Record<RoadClass, number> = {street: 0.9, mainRoad: 2, motorway: 2.6};
const MIN_LABEL_SPACING = {x: 96, y: 44};

const getGeometry = once(buildMapGeometry);

/** Returns a label for each suburb that does not crowd an earlier one at the current zoom. */
function createLabels(map: leaflet.Map, palette: MapPalette): leaflet.Marker[] {
  const occupiedPoints: leaflet.Point[] = [];
  const labels: leaflet.Marker[] = [];
  for (const {name, centre} of SUBURBS) {
    const point = map.project(centre);
    if (
      !occupiedPoints.some(
        ({x, y}) =>
          Math.abs(x - point.x) < MIN_LABEL_SPACING.x &&
          Math.abs(y - point.y) < MIN_LABEL_SPACING.y,
      )
    ) {
      occupiedPoints.push(point);
      const halo = `0 0 3px ${palette.land}`;
      const html = `<div style="font: 12px Roboto_500Medium; text-align: center; color: ${palette.label}; text-shadow: ${halo}, ${halo}" aria-hidden="true">${name}</div>`;
      const icon = leaflet.divIcon({html, className: '', iconSize: [120, 16]});
      labels.push(
        leaflet.marker(centre, {icon, pane: 'labels', interactive: false, keyboard: false}),
      );
    }
  }
  return labels;
}

/** Draws the demo map's water, parks, roads and suburb labels. Returns a function that removes them. */
export function drawBaseMap(map: leaflet.Map, palette: MapPalette): () => void {
  const {waters, parks, roads} = getGeometry();
  const renderer = leaflet.canvas({pane: 'tilePane', padding: 0.5});
  const areaOptions = {renderer, interactive: false, stroke: false, fillOpacity: 1};
  const labelLayer = leaflet.layerGroup();
  const roadLayers = (['street', 'mainRoad', 'motorway'] as const).map(roadClass => {
    const lines = roads.filter(road => road.roadClass === roadClass).map(road => road.points);
    return {
      roadClass,
      layer: leaflet.polyline(lines, {renderer, interactive: false, color: palette[roadClass]}),
    };
  });

  function applyZoom(): void {
    const scale = 1.6 ** (map.getZoom() - REFERENCE_ZOOM);
    roadLayers.forEach(({roadClass, layer}) =>
      layer.setStyle({weight: ROAD_WIDTHS[roadClass] * scale}),
    );
    labelLayer.clearLayers();
    createLabels(map, palette).forEach(label => labelLayer.addLayer(label));
  }

  (map.getPane('labels') ?? map.createPane('labels')).style.zIndex = '300';
  map.getContainer().style.background = palette.land;
  const baseLayer = leaflet
    .layerGroup([
      ...parks.map(park => leaflet.polygon(park, {...areaOptions, fillColor: palette.park})),
      ...waters.map(water => leaflet.polygon(water, {...areaOptions, fillColor: palette.water})),
      ...roadLayers.map(({layer}) => layer),
      labelLayer,
    ])
    .addTo(map);
  applyZoom();
  map.on('zoomend', applyZoom);

  return () => {
    map.off('zoomend', applyZoom);
    baseLayer.remove();
    renderer.remove();
  };
}
