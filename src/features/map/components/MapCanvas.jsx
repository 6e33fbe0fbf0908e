import Mapbox, { Camera, Images, MapView, StyleImport } from '@rnmapbox/maps';
import {
  useCallback,
  useEffect,
  useEffectEvent,
  useRef,
  useState,
} from 'react';
import { StyleSheet } from 'react-native';
import { wrapLongitude } from '../../../../domain/cells';
import { PIN_SCALE } from '../../../assets/pinArt';
import { PIN_IMAGES } from '../../../assets/pins';
import { MAPBOX_TOKEN } from '../../../config';
import { useTheme } from '../../../theme';
import { moveDuration } from '../data/camera';
import { positionOf } from '../data/taps';
import { MAX_ZOOM, MIN_ZOOM } from '../data/zooms';
import { MapboxSource } from './MapboxSource';
import { MapUnavailable } from './MapUnavailable';

const SETTLE_MS = 150;
const PIN_SOURCES = Object.fromEntries(
  Object.entries(PIN_IMAGES).map(([id, image]) => [
    id,
    { image, scale: PIN_SCALE },
  ]),
);

let mapboxStarted;

// Telemetry goes off after the token is set and before any map exists.
function useStartedMapbox() {
  const [isStarted, setStarted] = useState(false);
  useEffect(() => {
    mapboxStarted ??= Promise.resolve(Mapbox.setAccessToken(MAPBOX_TOKEN)).then(
      () => Mapbox.setTelemetryEnabled(false),
    );
    mapboxStarted.then(() => setStarted(true));
  }, []);
  return isStarted;
}

const viewOf = ({ center: [lon, lat], zoom, bounds: { sw, ne } }) => ({
  centre: { lat, lon: wrapLongitude(lon) },
  zoom,
  box: [...sw, ...ne],
});

// Mapbox names no layer in a press, but reports a place with an icon twice.
function iconsBeforeDots(features) {
  const ids = features.map(({ properties }) => properties.id);
  const icons = features.filter(
    (_, index) => ids[index] && ids.indexOf(ids[index]) !== index,
  );
  return icons.length > 0 ? icons : features;
}

function MapboxCanvas({
  initialCamera,
  destination,
  sources,
  layers,
  coveredHeight = 0,
  creditOffset = 0,
  ...handlers
}) {
  const { isDark } = useTheme();
  const isStarted = useStartedMapbox();
  const camera = useRef(null);
  const latest = useRef({});
  const [isLoaded, setLoaded] = useState(false);

  useEffect(() => {
    latest.current.onPress = handlers.onPress;
  });
  useEffect(() => () => clearTimeout(latest.current.timer), []);

  const moveTo = useEffectEvent(({ lat, lon, zoom }) => {
    const animationDuration = moveDuration(latest.current.view, destination);
    camera.current?.setCamera({
      centerCoordinate: [lon, lat],
      zoomLevel: zoom,
      padding: {
        paddingTop: 0,
        paddingLeft: 0,
        paddingRight: 0,
        paddingBottom: coveredHeight,
      },
      animationMode: animationDuration ? 'easeTo' : 'moveTo',
      animationDuration,
    });
  });
  useEffect(() => {
    if (isLoaded && destination) moveTo(destination);
  }, [isLoaded, destination]);

  // Mapbox's idle event can fail to come, so camera changes are debounced too.
  function cameraChanged({ properties, gestures }) {
    if (gestures?.isGestureActive) handlers.onGesture?.();
    clearTimeout(latest.current.timer);
    latest.current.timer = setTimeout(() => {
      const view = viewOf(properties);
      if (String(view.box) === String(latest.current.view?.box)) return;
      latest.current.view = view;
      handlers.onViewChange?.(view);
    }, SETTLE_MS);
  }

  const featuresPressed = useCallback(({ features, coordinates }) => {
    latest.current.onPress({
      features: iconsBeforeDots(features),
      point: { lat: coordinates.latitude, lon: coordinates.longitude },
    });
  }, []);

  if (!isStarted) return null;
  return (
    <MapView
      testID="map"
      style={styles.map}
      styleURL="mapbox://styles/mapbox/standard"
      projection="mercator"
      rotateEnabled={false}
      pitchEnabled={false}
      scaleBarEnabled={false}
      logoPosition={{ left: 8, bottom: creditOffset + 4 }}
      attributionPosition={{ left: 96, bottom: creditOffset + 4 }}
      onWillStartLoadingMap={() => setLoaded(true)}
      onDidFinishLoadingStyle={() => setLoaded(true)}
      onCameraChanged={cameraChanged}
      onMapIdle={cameraChanged}
      onPress={feature =>
        handlers.onPress({ features: [], point: positionOf(feature) })
      }
      onLongPress={feature => handlers.onLongPress?.(positionOf(feature))}
    >
      {/* Mapbox's own business labels would show chains unmarked. */}
      <StyleImport
        id="basemap"
        existing
        config={{
          showPointOfInterestLabels: false,
          show3dObjects: false,
          lightPreset: isDark ? 'night' : 'day',
        }}
      />
      <Camera
        ref={camera}
        minZoomLevel={MIN_ZOOM}
        maxZoomLevel={MAX_ZOOM}
        defaultSettings={{
          centerCoordinate: [initialCamera.lon, initialCamera.lat],
          zoomLevel: initialCamera.zoom,
        }}
      />
      <Images images={PIN_SOURCES} />
      {Object.entries(sources).map(([id, shape]) => (
        <MapboxSource
          key={id}
          id={id}
          shape={shape}
          layers={layers}
          onPress={featuresPressed}
        />
      ))}
    </MapView>
  );
}

/**
 * The map adapter's phone side. It draws GeoJSON `sources` with `layers`, starts
 * at `initialCamera`, and moves to each new `destination` (`{ lat, lon, zoom }`),
 * centred above `coveredHeight`. It calls `onViewChange({ centre, zoom, box })`,
 * `onPress({ point, features })`, `onLongPress(point)` and `onGesture()`.
 */
export function MapCanvas(props) {
  if (MAPBOX_TOKEN) return <MapboxCanvas {...props} />;
  return (
    <MapUnavailable reason="This build has no Mapbox token (EXPO_PUBLIC_MAPBOX_TOKEN)." />
  );
}

const styles = StyleSheet.create({ map: { flex: 1 } });
