// The browser's base map. Phones use Mapbox's.
import { byZoom } from './layers';

const COLORS = {
  light: {
    water: '#b5dcf0',
    abroad: '#e4e7ea',
    land: '#f3f2ee',
    border: '#b6bfcc',
    park: '#cfe8c6',
    street: '#ffffff',
    streetEdge: '#cfcdc6',
    motorway: '#fbdf9d',
    path: '#e3e1da',
    label: '#5d6877',
    waterLabel: '#2f6b8f',
    parkLabel: '#3d6f3a',
  },
  dark: {
    water: '#0b2239',
    abroad: '#141b28',
    land: '#1a2333',
    border: '#475569',
    park: '#17352d',
    street: '#323f55',
    streetEdge: '#161e2c',
    motorway: '#55607a',
    path: '#263145',
    label: '#a3b0c2',
    waterLabel: '#7fb2d6',
    parkLabel: '#86bf9a',
  },
};

const FONT = ['Roboto', 'Helvetica Neue', 'Segoe UI', 'sans-serif'];
const RANK = ['get', 'rank'];

const isKind = (...kinds) => ['in', ['get', 'kind'], ['literal', kinds]];
const byRank = (motorway, major, minor) => [
  'match',
  RANK,
  1,
  motorway,
  2,
  major,
  minor,
];
const streetWidth = extra => [
  'interpolate',
  ['exponential', 1.6],
  ['zoom'],
  9,
  byRank(1 + extra, 0.5 + extra, 0),
  13,
  byRank(3 + extra, 2.4 + extra, 0.9 + extra),
  19,
  byRank(44 + extra, 42 + extra, 30 + extra),
];

const layer = (type, id, source, filter, rest) => ({
  type,
  id,
  source,
  filter,
  ...rest,
});
const fill = (id, source, kind, color) =>
  layer('fill', id, source, isKind(kind), { paint: { 'fill-color': color } });
const line = (id, source, filter, color, width, rest) =>
  layer('line', id, source, filter, {
    layout: { 'line-cap': 'round', 'line-join': 'round' },
    paint: { 'line-color': color, 'line-width': width },
    ...rest,
  });

/** The app's own layers, with the base map around them. */
export function withBaseMap({ isDark, colors: { mapHalo } }, ownLayers) {
  const colors = COLORS[isDark ? 'dark' : 'light'];
  const roads = ['all', isKind('street'), ['<=', RANK, 3]];
  const label = (id, source, filter, color, layout, rest) =>
    layer('symbol', id, source, filter, {
      layout: {
        'text-field': ['get', 'name'],
        'text-font': FONT,
        'text-size': 11,
        ...layout,
      },
      paint: {
        'text-color': color,
        'text-halo-color': mapHalo,
        'text-halo-width': 1.2,
      },
      ...rest,
    });
  const streetNames = (id, ranks, spacing) =>
    label(
      id,
      'town',
      ['all', isKind('street'), ranks],
      colors.label,
      { 'symbol-placement': 'line', 'symbol-spacing': spacing },
      { minzoom: 13.5 },
    );
  const abovePins = ownLayers.findIndex(({ id }) => id === 'pins') + 1;
  const under = [
    {
      id: 'ground',
      type: 'background',
      // State outlines are too coarse to serve as a shoreline up close.
      paint: { 'background-color': byZoom(10, colors.water, 12, colors.land) },
    },
    fill(
      'abroad',
      'country',
      'land',
      byZoom(10, colors.abroad, 12, colors.land),
    ),
    fill('states', 'country', 'state', colors.land),
    line(
      'borders',
      'country',
      isKind('state'),
      colors.border,
      byZoom(2, 0.5, 8, 1.2),
      { maxzoom: 9 },
    ),
    fill('parks', 'town', 'park', colors.park),
    fill('water', 'town', 'water', colors.water),
    line(
      'waterways',
      'town',
      isKind('waterway'),
      colors.water,
      byZoom(11, 1, 17, 5),
    ),
    line(
      'paths',
      'town',
      ['==', RANK, 4],
      colors.path,
      byZoom(15, 0.6, 19, 4),
      { minzoom: 15 },
    ),
    line('street-edges', 'town', roads, colors.streetEdge, streetWidth(1.2)),
    line(
      'streets',
      'town',
      roads,
      byRank(colors.motorway, colors.street, colors.street),
      streetWidth(0),
    ),
    label(
      'area-names',
      'town',
      isKind('park', 'water'),
      ['match', ['get', 'kind'], 'park', colors.parkLabel, colors.waterLabel],
      { 'text-max-width': 7, 'text-padding': 12 },
      { minzoom: 14 },
    ),
    streetNames('street-names', ['==', RANK, 3], 220),
    label(
      'city-names',
      'town',
      isKind('city_label'),
      colors.label,
      { 'text-size': 14, 'text-padding': 14 },
      { maxzoom: 14 },
    ),
    label(
      'state-names',
      'country',
      isKind('state_label'),
      colors.label,
      {
        'text-size': byZoom(2, 8, 6, 14),
        'text-transform': 'uppercase',
        'text-letter-spacing': 0.08,
        'text-max-width': 6,
      },
      { minzoom: 2.8, maxzoom: 9 },
    ),
  ];
  return [
    ...under,
    ...ownLayers.slice(0, abovePins),
    // Higher layers win collisions, so a crowded map still names its main streets.
    streetNames('main-street-names', ['<', RANK, 3], 420),
    ...ownLayers.slice(abovePins),
  ];
}
