import assert from 'node:assert/strict';
import { test } from 'node:test';
import { SAMPLE } from '../../backend/sample/index.js';
import { CATEGORIES } from '../../domain/categories.js';
import { cellAt, cellId } from '../../domain/cells.js';
import { milesBetween } from '../../domain/distance.js';
import { unpackPlaces } from '../../domain/packed.js';
import { OWNERSHIP_STATUSES } from '../../domain/statuses.js';
import {
  eachDatabase,
  makeFacts,
  seedPlaces,
  startTestServer,
} from '../support/index.js';
import { byId, editPlace } from '../support/places.js';

const CELL = '-74.00,40.72,-73.96,40.76';
const distinct = (places, field) => new Set(places.map(place => place[field]));

eachDatabase('places', ({ startTestServer }) => {
  test('a box includes its west and south edges only', async t => {
    const { db, request } = await startTestServer(t);
    const [corner, inside] = await seedPlaces(db, [
      makeFacts({ lat: 40.72, lon: -74 }),
      makeFacts({ lat: 40.759999, lon: -73.960001, categoryId: 'vet' }),
      makeFacts({ lat: 40.76, lon: -73.98 }),
      makeFacts({ lat: 40.74, lon: -73.96 }),
    ]);
    const places = async query =>
      (await request('GET', `/places?${query}`)).body.places;
    assert.deepEqual(byId(await places(`bbox=${CELL}`)), [corner, inside]);
    assert.deepEqual(await places(`bbox=${CELL}&category=vet`), [inside]);
    assert.deepEqual(await places('bbox=-74,40.72,-73.99,40.73'), [corner]);
    assert.deepEqual(await places('bbox=10,10,11,11'), []);
  });

  test('the sample town is complete, and the same packed as plain', async t => {
    const { request } = await startTestServer(t, { sample: true });
    const town = `bbox=${cellId(cellAt(SAMPLE.centre, 6))}`;
    for (const query of [
      town,
      `${town}&category=cafe`,
      `bbox=${cellId(cellAt(SAMPLE.centre))}`,
      'bbox=-98.59,39.82,-98.57,39.83',
      'bbox=-180,-90,180,90',
    ]) {
      const { places } = (await request('GET', `/places?${query}`)).body;
      const packed = await request('GET', `/places?${query}&format=packed`);
      assert.ok(places.length > 10);
      assert.deepEqual(byId(unpackPlaces(packed.body)), byId(places));
    }

    const { places } = (await request('GET', `/places?${town}`)).body;
    assert.deepEqual(
      distinct(places, 'categoryId'),
      distinct(CATEGORIES, 'id'),
    );
    assert.deepEqual(
      distinct(places, 'ownershipStatus'),
      new Set(OWNERSHIP_STATUSES),
    );
    assert.ok(
      places.every(place => place.ownershipScope !== 'brand'),
      'a made-up shop was taken for a real brand',
    );
    const vet = places.find(place => place.name === SAMPLE.boughtVetName);
    assert.equal(vet.ownershipStatus, 'private_equity');
    assert.equal(vet.ownerName, SAMPLE.boughtVetOwner);
    assert.equal(vet.ownershipChangedAt, `${SAMPLE.boughtVetYear}-01-01`);
    assert.equal(vet.sources[0].sourceType, 'partner_dataset');
  });

  test('an edit changes the ETag, and a closed place is gone', async t => {
    const { db, request } = await startTestServer(t);
    const [place] = await seedPlaces(db, [makeFacts(), makeFacts()]);
    const paths = [
      `/places/${place.id}`,
      `/places?bbox=${CELL}`,
      `/places?bbox=${CELL}&format=packed`,
      `/places/nearest?bbox=${CELL}&category=cafe`,
      `/clusters?bbox=${CELL}`,
    ];
    const etags = new Map();
    for (const path of paths)
      etags.set(path, (await request('GET', path)).headers.get('etag'));
    const revalidate = () =>
      Promise.all(
        paths.map(async path => {
          const headers = { 'If-None-Match': etags.get(path) };
          return (await request('GET', path, { headers, token: 'expired' }))
            .status;
        }),
      );

    assert.deepEqual(await revalidate(), [304, 304, 304, 304, 304]);
    await editPlace(db, place.id, { closed: true });
    assert.deepEqual(await revalidate(), [404, 200, 200, 200, 200]);
    const { body } = await request('GET', paths[0]);
    assert.equal(body.error.message, 'This place was removed.');
  });

  test('an id that is not ours is 404', async t => {
    const { db, request } = await startTestServer(t);
    const [{ id }] = await seedPlaces(db, [makeFacts()]);
    const otherDatabase = `00000000${id.slice(8)}`;
    for (const wrong of [
      'x',
      '%00',
      otherDatabase,
      `${id.slice(0, -8)}ffffffff`,
    ]) {
      assert.equal(
        (await request('GET', `/places/${wrong}`)).status,
        404,
        wrong,
      );
    }
  });

  test('the nearest area is the busy part of the nearest town', async t => {
    const { db, request } = await startTestServer(t);
    const area = async point =>
      (await request('GET', `/areas/nearest?bbox=${cellId(cellAt(point))}`))
        .body.area;
    assert.equal(await area(SAMPLE.centre), null);

    const adak = { lat: 51.88, lon: -176.65, city: 'Adak', state: 'AK' };
    const helena = { lat: 46.59, lon: -112.04, city: 'Helena', state: 'MT' };
    const farm = { lat: 46.56, lon: -111.99, state: 'MT' };
    await seedPlaces(db, [adak, helena, helena, farm, {}].map(makeFacts));
    assert.equal((await area({ lat: 52.84, lon: 173.18 })).label, 'Adak, AK');
    const found = await area(SAMPLE.centre);
    assert.equal(found.label, 'Helena, MT');
    assert.ok(milesBetween(found, helena) < 0.01);
  });
});

test('bad boxes, categories and formats are refused by name', async t => {
  const { request } = await startTestServer(t);
  const refusal = async path => {
    const { status, body } = await request('GET', path);
    return `${status} ${body.error?.code}`;
  };
  const boxes = [
    '',
    '1,2,3',
    '1,2,3,4,5',
    '1,2,3,x',
    '1,2,3.001,4',
    '1,2,1e1,4',
    ',,1,1',
    '3,2,1,4',
    '1,2,1,4',
    '179,0,181,1',
    '0,-91,1,1',
    `${CELL}&bbox=${CELL}`,
  ];
  for (const route of [
    '/places',
    '/places/nearest',
    '/clusters',
    '/areas/nearest',
  ]) {
    for (const box of boxes) {
      assert.equal(
        await refusal(`${route}?category=cafe&bbox=${box}`),
        '400 bad_bbox',
      );
    }
  }
  for (const route of ['/places', '/places/nearest', '/clusters']) {
    for (const category of ['', 'spaceport', 'constructor']) {
      assert.equal(
        await refusal(`${route}?bbox=${CELL}&category=${category}`),
        '400 unknown_category',
      );
    }
  }
  assert.equal(
    await refusal('/places/nearest?bbox=-74,40,-73,41&category=cafe'),
    '400 bad_bbox',
  );
  assert.equal(
    await refusal(`/places/nearest?bbox=${CELL}`),
    '400 unknown_category',
  );
  assert.equal(
    await refusal(`/places?bbox=${CELL}&format=xml`),
    '400 bad_request',
  );
});

test('25,000 places are sent, and one more is 413', async t => {
  const { db, request } = await startTestServer(t);
  await seedPlaces(
    db,
    Array.from({ length: 25_000 }, () => makeFacts()),
  );
  const full = await request('GET', `/places?bbox=${CELL}&format=packed`);
  assert.equal(unpackPlaces(full.body).length, 25_000);

  await seedPlaces(db, [makeFacts({ categoryId: 'vet' })]);
  for (const query of [CELL, `${CELL}&format=packed`, '-180,-90,180,90']) {
    const { status, body } = await request('GET', `/places?bbox=${query}`);
    assert.deepEqual([status, body.error.code], [413, 'too_many_places']);
  }
  const vets = await request(
    'GET',
    '/places?bbox=-180,-90,180,90&category=vet',
  );
  assert.equal(vets.body.places.length, 1);
});

test('categories say whether their recommendations are ready', async t => {
  const { request } = await startTestServer(t, { sample: true });
  const { categories } = (await request('GET', '/categories')).body;
  const find = id => categories.find(category => category.id === id);
  assert.equal(find('cafe').recommendationsReady, true);
  assert.equal(find('dentist').recommendationsReady, false);
  assert.ok(find('bubble_tea').searchTerms.includes('boba'));
});
