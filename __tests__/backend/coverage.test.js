import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { stateAt } from '../../backend/coverage/index.js';
import { viewTouchesCoverage } from '../../domain/coverage.js';

const TOWNS = {
  Anchorage: [61.218, -149.9, 'AK'],
  Calexico: [32.669, -115.497, 'CA'],
  Detroit: [42.331, -83.046, 'MI'],
  'El Paso': [31.758, -106.488, 'TX'],
  Hoboken: [40.742, -74.03, 'NJ'],
  Honolulu: [21.307, -157.858, 'HI'],
  'Kansas City, Kansas': [39.114, -94.627, 'KS'],
  'Kansas City, Missouri': [39.1, -94.583, 'MO'],
  'Mackinac Island': [45.849, -84.618, 'MI'],
  'Niagara Falls, New York': [43.086, -79.06, 'NY'],
  'Point Roberts': [48.985, -123.068, 'WA'],
  Washington: [38.9, -77.03, 'DC'],
  'Ciudad Juárez': [31.738, -106.487, null],
  Guam: [13.476, 144.75, null],
  'Niagara Falls, Ontario': [43.091, -79.078, null],
  Tijuana: [32.533, -117.037, null],
  Victoria: [48.428, -123.366, null],
};

const viewAround = ({ lat, lon }, reach) => [
  lon - reach,
  lat - reach,
  lon + reach,
  lat + reach,
];

test('towns on borders and islands are in their own state, or in none', () => {
  for (const [town, [lat, lon, state]] of Object.entries(TOWNS)) {
    assert.equal(stateAt({ lat, lon }), state, town);
    if (state)
      assert.ok(viewTouchesCoverage(viewAround({ lat, lon }, 0.001)), town);
  }
});

test('an address does not bring a foreign shop into a state', () => {
  assert.equal(stateAt({ lat: 32.62, lon: -115.45 }, 'CA'), null);
});

test('a view touches coverage if any of it shows a state, also past ±180°', () => {
  const VIEWS = [
    [[-180, -85, 180, 85], true],
    [[-100, 39, -99, 40], true],
    [[-187, 52, -186, 53], true],
    [[183, 51, 184, 52], true],
    [[2, 48, 3, 49], false],
    [[-67, 18, -66, 19], false],
    [[-100, 19, -99, 20], false],
    [[-114.5, 50.5, -113.5, 51.5], false],
  ];
  for (const [view, touches] of VIEWS)
    assert.equal(viewTouchesCoverage(view), touches, String(view));
});

test('the device never calls a view uncovered where the importer keeps a place', () => {
  const between = (min, max) =>
    fc.integer({ min: min * 1000, max: max * 1000 }).map(n => n / 1000);
  fc.assert(
    fc.property(
      fc.record({ lat: between(18, 72), lon: between(-180, -66) }),
      point =>
        stateAt(point) === null ||
        viewTouchesCoverage(viewAround(point, 0.001)),
    ),
    { seed: 11, numRuns: 3000 },
  );
});
