/* The few rules of maplibre's stylesheet that a map without controls needs. */
.maplibregl-map {
  overflow: hidden;
  -webkit-tap-highlight-color: transparent;
}
.maplibregl-canvas {
  position: absolute;
  cursor: grab;
  touch-action: none;
}
.maplibregl-canvas:focus:not(:focus-visible) {
  outline: none;
}
