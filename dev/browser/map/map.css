/* Leaflet's own style sheet refers to images, which Metro warns about. These rules are all that the map needs. */
.leaflet-container {
  overflow: hidden;
  outline: none;
  cursor: grab;
  touch-action: none;
}

.leaflet-pane,
.leaflet-pane > * {
  position: absolute;
  top: 0;
  left: 0;
  transform-origin: 0 0;
}

.leaflet-overlay-pane {
  z-index: 400;
}

.leaflet-marker-pane {
  z-index: 600;
  cursor: pointer;
}
