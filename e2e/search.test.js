import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { startTestServer } from '../__tests__/support/index.js';
import { SAMPLE } from '../backend/sample/index.js';
import { metresBetween } from '../domain/distance.js';
import {
  editPlace,
  expectAccessible,
  goOffline,
  mapAtRest,
  needsBrowser,
  openApp,
  serveShops,
  waitForPin,
} from './support/index.js';

const HOME = { lat: 41.01, lon: -99.99 };
const NO_MATCHES = 'No matches — try a broader word.';

const shop = (name, categoryId, north, more) => ({
  name,
  categoryId,
  lat: HOME.lat + north,
  lon: HOME.lon,
  ...more,
});

const SHOPS = [
  shop('Pearl House', 'bubble_tea', 0.003),
  shop('Tapioca Moon', 'bubble_tea', 0.29),
  shop('Distant Cup', 'bubble_tea', 0.38),
  shop('Quince Books', 'books', 0.1, {
    street: '40 West Alder Avenue',
    city: 'Alderton',
    state: 'NE',
  }),
];

const startTown = async (t, extraShops = []) =>
  (await serveShops(t, [...SHOPS, ...extraShops])).server;

async function searchFor(page, text) {
  await page.getByRole('button', { name: /^Search shops/ }).click();
  await retype(page, text);
}

const retype = (page, text) =>
  page.getByRole('textbox', { name: 'Search' }).fill(text);

const row = (page, name) => page.getByRole('button', { name });
const heading = (page, name) => page.getByRole('heading', { name });
const searchAtRest = page =>
  page.getByLabel('Searching').waitFor({ state: 'detached' });

describe('search', { skip: needsBrowser }, () => {
  test('"boba tee" lists bubble-tea shops within 25 miles, with distances', async t => {
    const page = await openApp(t, await startTown(t), { location: HOME });
    await waitForPin(page, 'Pearl House');
    await searchFor(page, 'boba tee');
    await row(page, 'Tapioca Moon').waitFor();
    await searchAtRest(page);

    const rows = await page
      .getByRole('button')
      .filter({ hasText: 'Bubble tea' })
      .allInnerTexts();
    assert.equal(rows.length, 2);
    assert.match(rows[0], /Pearl House.*0\.2 mi/s);
    assert.match(rows[1], /Tapioca Moon.*20\.0 mi/s);
    await expectAccessible(page);

    await retype(page, 'zzyzx');
    await page.getByText(NO_MATCHES).waitFor();
    await expectAccessible(page);
    await row(page, 'Report a missing place').click();
    await heading(page, /Report/).waitFor();
  });

  test('a missing place can be reported from under results that only resemble it', async t => {
    const page = await openApp(t, await startTown(t), { location: HOME });
    await waitForPin(page, 'Pearl House');
    await searchFor(page, 'Pearl Horse');
    await row(page, 'Pearl House').waitFor();
    await row(page, 'Report a missing place').click();
    await heading(page, 'Report a missing place').waitFor();
  });

  test('a bought vet shows under "Chains & PE" with the toggle off', async t => {
    const server = await startTestServer(t, { sample: true });
    const page = await openApp(t, server, {
      location: SAMPLE.centre,
      colorScheme: 'dark',
    });
    await mapAtRest(page);
    await searchFor(page, SAMPLE.boughtVetName);
    await heading(page, 'Chains & PE').waitFor();
    await expectAccessible(page);

    await row(page, SAMPLE.boughtVetName).click();
    const card = page.getByRole('dialog', { name: SAMPLE.boughtVetName });
    assert.ok((await card.innerText()).includes(SAMPLE.boughtVetOwner));
  });

  test('a chain that weaker matches would bury is named at the top', async t => {
    const server = await startTown(t, [
      ...['Star Deli', 'Star Cuts', 'Star Tiles'].map((name, n) =>
        shop(name, 'other', n / 1000),
      ),
      shop('Starbucks', 'cafe', 0.02),
    ]);
    const page = await openApp(t, server, { location: HOME });
    await waitForPin(page, 'Pearl House');
    await searchFor(page, 'starbucks');
    await row(page, 'See why').click();
    const card = page.getByRole('dialog', { name: 'Starbucks' });
    assert.match(await card.innerText(), /chain/i);
  });

  test('an address recentres the map, and a failure hides the section', async t => {
    const page = await openApp(t, await startTown(t), { location: HOME });
    await waitForPin(page, 'Pearl House');
    await searchFor(page, 'w alder ave');
    await heading(page, 'Addresses').waitFor();

    await page.route('**/geocode?*', route => route.fulfill({ status: 500 }));
    await retype(page, 'alder');
    await heading(page, 'Addresses').waitFor({ state: 'detached' });
    await row(page, 'Quince Books').waitFor();

    await page.unroute('**/geocode?*');
    await retype(page, 'alder avenue');
    await row(page, /^West Alder Avenue, Alderton, NE$/).click();
    const pin = await waitForPin(page, 'Quince Books');
    await mapAtRest(page);
    const { lat, lng } = await page
      .getByTestId('map')
      .evaluate(({ map }) => ({ ...map.getCenter() }));
    assert.ok(metresBetween(pin, { lat, lon: lng }) < 20);
  });

  test('offline it searches saved places, and catches up once online', async t => {
    const page = await openApp(t, await startTown(t), { location: HOME });
    await waitForPin(page, 'Pearl House');
    await goOffline(page);
    await searchFor(page, 'boba');
    await row(page, 'Pearl House').waitFor();
    await searchAtRest(page);
    assert.equal(await row(page, 'Tapioca Moon').count(), 0);
    await page
      .getByText('Offline — showing saved places')
      .filter({ visible: true })
      .waitFor();

    await page.context().setOffline(false);
    await row(page, 'Tapioca Moon').waitFor();
  });

  test('a saved place that has since closed is not found', async t => {
    const { server, places } = await serveShops(t, SHOPS);
    const page = await openApp(t, server, { location: HOME });
    await waitForPin(page, 'Pearl House');
    await editPlace(server.db, places[0].id, { closed: true });
    await searchFor(page, 'boba');
    await row(page, 'Tapioca Moon').waitFor();
    assert.equal(await row(page, 'Pearl House').count(), 0);
  });

  test('two users in one cell make the same requests, through a 413', async t => {
    const server = await startTown(t);
    const tooFull = '-100.16,40.96,-99.84,41.28';
    async function requestsFrom(location) {
      const page = await openApp(t, server, { location });
      await mapAtRest(page);
      await page.route(
        url => url.searchParams.get('bbox') === tooFull,
        route => route.fulfill({ status: 413 }),
      );
      const urls = [];
      page.on('request', request => {
        if (request.url().includes('bbox=')) urls.push(request.url());
      });
      await searchFor(page, 'quince');
      await row(page, 'Quince Books').waitFor();
      await searchAtRest(page);
      const geocoded = page.waitForResponse(/q=alder/);
      await retype(page, 'alder');
      await geocoded;
      return urls.filter(url => !url.includes('q=quince'));
    }

    const first = await requestsFrom({ lat: 41.001, lon: -99.999 });
    const second = await requestsFrom({ lat: 41.039, lon: -99.961 });
    assert.deepEqual(second, first);
    const boxes = first.map(url => new URL(url).searchParams.get('bbox'));
    assert.deepEqual(boxes.slice(0, 2), [
      tooFull,
      '-100.00,40.96,-99.84,41.12',
    ]);
  });
});
