// The one set of layers, in the style specification that both engines follow.
import { CATEGORY_GROUPS } from '../../../../domain/categories';
import { lighten } from '../../../theme';
import { LABEL_FONT } from './labelFont';
import { MAX_ZOOM, NAMES_ZOOM, PINS_ZOOM } from './zooms';

export const SOURCE_OPTIONS = {
  clusters: {
    cluster: true,
    clusterRadius: 52,
    clusterMaxZoom: PINS_ZOOM - 1,
    clusterProperties: {
      count: [
        ['+', ['accumulated'], ['get', 'count']],
        ['get', 'count'],
      ],
    },
  },
};

export const TAPPABLE_LAYERS = ['clusters', 'dots', 'pins', 'selected'];

const COUNT = ['get', 'count'];
const rounded = (unit, suffix) => [
  'concat',
  ['to-string', ['round', ['/', COUNT, unit]]],
  suffix,
];
const COUNT_LABEL = [
  'step',
  COUNT,
  ['to-string', COUNT],
  10_000,
  rounded(1000, 'k'),
];

export const byZoom = (...stops) => [
  'interpolate',
  ['linear'],
  ['zoom'],
  ...stops,
];

function colorByTint({ colors, isDark }, lightening) {
  const groups = Object.entries(CATEGORY_GROUPS).flatMap(([id, { color }]) => [
    id,
    isDark ? lighten(color, lightening) : color,
  ]);
  return [
    'match',
    ['get', 'tint'],
    ...groups,
    'pe',
    colors.mapFlag,
    colors.mapChain,
  ];
}

const namePaint = theme => ({
  'text-color': colorByTint(theme, 0.62),
  'text-halo-color': theme.colors.mapHalo,
  'text-halo-width': 1.5,
});

function clusterLayers({ colors }, maxzoom) {
  const radius = ['step', COUNT, 14, 10, 16, 100, 19, 1000, 23];
  return [
    {
      id: 'clusters',
      type: 'circle',
      source: 'clusters',
      maxzoom,
      paint: {
        'circle-radius': radius,
        'circle-color': colors.accent,
        'circle-stroke-color': colors.button,
        'circle-stroke-opacity': 0.3,
        'circle-stroke-width': 5,
      },
    },
    {
      id: 'cluster-counts',
      type: 'symbol',
      source: 'clusters',
      maxzoom,
      layout: {
        'text-field': COUNT_LABEL,
        'text-font': LABEL_FONT,
        'text-size': 13,
        'text-allow-overlap': true,
      },
      paint: { 'text-color': colors.card },
    },
  ];
}

function pinLayers(theme, { showsFlagged, categoryId }) {
  const shared = {
    source: 'places',
    minzoom: PINS_ZOOM,
    filter: [
      'all',
      ['any', showsFlagged, ['!', ['get', 'flagged']]],
      categoryId ? ['==', ['get', 'category'], categoryId] : true,
    ],
  };
  return [
    {
      ...shared,
      id: 'dots',
      type: 'circle',
      paint: {
        'circle-radius': byZoom(PINS_ZOOM, 1.4, NAMES_ZOOM, 2.6, 17, 4),
        'circle-color': colorByTint(theme, 0.3),
        'circle-opacity': byZoom(PINS_ZOOM, 0.5, NAMES_ZOOM, 0.75, 17, 1),
        'circle-stroke-color': theme.colors.mapHalo,
        'circle-stroke-width': byZoom(14, 0, 16, 1),
      },
    },
    {
      ...shared,
      id: 'pins',
      type: 'symbol',
      layout: {
        'icon-image': ['get', 'pin'],
        'icon-size': byZoom(PINS_ZOOM, 0.72, NAMES_ZOOM, 0.84, 17, 0.95),
        'icon-padding': byZoom(PINS_ZOOM, 7, NAMES_ZOOM, 9, 17, 1),
        'symbol-sort-key': ['get', 'rank'],
        'text-field': ['step', ['zoom'], '', NAMES_ZOOM, ['get', 'name']],
        'text-font': LABEL_FONT,
        'text-size': 11.5,
        'text-max-width': 8,
        'text-line-height': 1.1,
        'text-anchor': 'top',
        'text-offset': [0, 1.35],
        // At first a pin comes with its name; up close every pin is wanted.
        'text-optional': ['step', ['zoom'], false, 17, true],
      },
      paint: namePaint(theme),
    },
  ];
}

export const markerLayers = (source, color, { colors }) => [
  {
    id: `${source}-glow`,
    type: 'circle',
    source,
    paint: {
      'circle-radius': 20,
      'circle-color': color,
      'circle-opacity': 0.18,
    },
  },
  {
    id: source,
    type: 'circle',
    source,
    paint: {
      'circle-radius': 7,
      'circle-color': color,
      'circle-stroke-color': colors.markerEdge,
      'circle-stroke-width': 2.5,
    },
  },
];

const selectedLayers = theme => [
  {
    id: 'selected-glow',
    type: 'circle',
    source: 'selected',
    paint: {
      'circle-radius': 32,
      'circle-color': colorByTint(theme, 0.3),
      'circle-opacity': 0.22,
    },
  },
  {
    id: 'selected',
    type: 'symbol',
    source: 'selected',
    layout: {
      'icon-image': ['get', 'pin'],
      'icon-size': 1.35,
      'icon-allow-overlap': true,
      'text-field': ['get', 'name'],
      'text-font': LABEL_FONT,
      'text-size': 13.5,
      'text-anchor': 'top',
      'text-offset': [0, 1.9],
      'text-allow-overlap': true,
    },
    paint: { ...namePaint(theme), 'text-halo-width': 2 },
  },
];

/** Clusters stay past their zoom until the pins that replace them have loaded. */
export const placeLayers = (theme, filter, hasPins) => [
  ...pinLayers(theme, filter),
  ...markerLayers('device', theme.colors.mapDevice, theme),
  ...clusterLayers(theme, hasPins ? PINS_ZOOM : MAX_ZOOM),
  ...selectedLayers(theme),
];
