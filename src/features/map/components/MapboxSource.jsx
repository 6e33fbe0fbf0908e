import { CircleLayer, ShapeSource, SymbolLayer } from '@rnmapbox/maps';
import { memo } from 'react';
import { SOURCE_OPTIONS, TAPPABLE_LAYERS } from '../data/layers';

const HITBOX = { width: 20, height: 20 };
const LAYER_COMPONENTS = { circle: CircleLayer, symbol: SymbolLayer };

const camelCase = name =>
  name.replace(/-(\w)/g, (_, letter) => letter.toUpperCase());

function MapboxLayer({
  layer: { id, type, source, filter, minzoom, maxzoom, layout, paint },
}) {
  const Layer = LAYER_COMPONENTS[type];
  // Without its own light, a circle goes dark under Mapbox's night preset.
  const lighting = type === 'circle' && { 'circle-emissive-strength': 1 };
  const style = Object.fromEntries(
    Object.entries({ ...layout, ...paint, ...lighting }).map(
      ([name, value]) => [camelCase(name), value],
    ),
  );
  return (
    <Layer
      id={id}
      sourceID={source}
      filter={filter}
      minZoomLevel={minzoom}
      maxZoomLevel={maxzoom}
      style={style}
    />
  );
}

/** Memoised, since each render sends the whole shape to the native side as text. */
export const MapboxSource = memo(function MapboxSource({
  id,
  shape,
  layers,
  onPress,
}) {
  const { clusterMaxZoom, ...options } = SOURCE_OPTIONS[id] ?? {};
  const own = layers.filter(layer => layer.source === id);
  const isTappable = own.some(layer => TAPPABLE_LAYERS.includes(layer.id));
  return (
    <ShapeSource
      id={id}
      shape={shape}
      clusterMaxZoomLevel={clusterMaxZoom}
      hitbox={HITBOX}
      onPress={isTappable ? onPress : undefined}
      {...options}
    >
      {own.map(layer => (
        <MapboxLayer key={layer.id} layer={layer} />
      ))}
    </ShapeSource>
  );
});
