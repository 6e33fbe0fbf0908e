import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import {
  boxContains,
  cellAt,
  cellBox,
  cellId,
  cellsCovering,
  splitAtAntimeridian,
} from '../../domain/cells.js';
import {
  boxAround,
  formatMiles,
  milesBetween,
  rankByDistance,
} from '../../domain/distance.js';

const SEEDED = { seed: 4, numRuns: 400 };
const degrees = limit =>
  fc
    .integer({ min: -limit * 1e6, max: limit * 1e6 - 1 })
    .map(micro => micro / 1e6);
const point = fc.record({ lat: degrees(85), lon: degrees(180) });
const level = fc.integer({ min: 0, max: 13 });

test('a point lies in its cell, whose edges are on the 0.01° grid', () => {
  fc.assert(
    fc.property(point, level, (where, size) => {
      const cell = cellAt(where, size);
      assert.ok(boxContains(cellBox(cell), where));
      assert.deepEqual(cellId(cell).split(',').map(Number), cellBox(cell));
    }),
    SEEDED,
  );
});

test('a cell includes its west and south edges only', () => {
  assert.equal(
    cellId(cellAt({ lat: 40.76, lon: -73.96 })),
    '-73.96,40.76,-73.92,40.80',
  );
  assert.equal(
    cellId(cellAt({ lat: 40.759999, lon: -73.960001 })),
    '-74.00,40.72,-73.96,40.76',
  );
  assert.equal(
    cellId(cellAt({ lat: 40, lon: -100 }, 13)),
    '-180.00,0.00,0.00,90.00',
  );
});

test('the cells of a view hold every point in it', () => {
  fc.assert(
    fc.property(point, fc.nat(50), fc.nat(50), (where, left, right) => {
      const view = [
        where.lon - left / 100,
        where.lat - 0.1,
        where.lon + right / 100 + 0.001,
        where.lat + 0.1,
      ];
      assert.ok(
        cellsCovering(view)
          .map(cellId)
          .includes(cellId(cellAt(where))),
      );
    }),
    SEEDED,
  );
});

test('a view across 180° covers both sides, however the engine writes it', () => {
  const sides = [
    [170, 50, 180, 55],
    [-180, 50, -175, 55],
  ];
  for (const view of [
    [170, 50, 185, 55],
    [-190, 50, -175, 55],
    [170, 50, -175, 55],
  ]) {
    assert.deepEqual(splitAtAntimeridian(view), sides);
  }
});

test('distance is haversine on 3958.8 miles, shown to one decimal', () => {
  assert.equal(
    formatMiles(milesBetween({ lat: 0, lon: 0 }, { lat: 1, lon: 0 })),
    '69.1 mi',
  );
  assert.equal(
    formatMiles(milesBetween({ lat: 0, lon: 179.5 }, { lat: 0, lon: -179.5 })),
    '69.1 mi',
  );
  assert.equal(
    formatMiles(
      milesBetween(
        { lat: 40.7128, lon: -74.006 },
        { lat: 34.0522, lon: -118.2437 },
      ),
    ),
    '2445.6 mi',
  );
});

test('the box around a circle holds the whole circle', () => {
  fc.assert(
    fc.property(point, point, (centre, other) => {
      const box = boxAround(centre, milesBetween(centre, other) + 0.01);
      assert.ok(
        splitAtAntimeridian(box).some(part => boxContains(part, other)),
      );
    }),
    SEEDED,
  );
});

test('a ranking keeps the nearest, whatever order they came in', () => {
  fc.assert(
    fc.property(fc.array(point, { maxLength: 40 }), point, (points, origin) => {
      const places = points.map((where, index) => ({
        ...where,
        id: String(index),
      }));
      const rows = rankByDistance(places, origin, 5);
      const nearest = places
        .map(place => milesBetween(origin, place))
        .sort((a, b) => a - b);
      assert.deepEqual(
        rows.map(row => row.miles),
        nearest.slice(0, 5),
      );
      assert.deepEqual(rankByDistance(places.toReversed(), origin, 5), rows);
    }),
    SEEDED,
  );
});
