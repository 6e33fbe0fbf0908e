import {
  makeFacts,
  seedPlaces,
  startTestServer,
} from '../../__tests__/support/index.js';

/** A server that holds only these made-up shops. */
export async function serveShops(t, shops) {
  const server = await startTestServer(t);
  return { server, places: await seedPlaces(server.db, shops.map(makeFacts)) };
}

export const SOLD = {
  ownership: {
    ownershipStatus: 'private_equity',
    ownerName: 'Acme Partners',
    ownershipChangedAt: '2026-01-01',
    ownershipChangedPrecision: 'year',
    decidedAt: '2027-01-05',
    url: null,
  },
};

const API_ROUTES = /^\/(places|clusters|basemap|areas|health|geocode)/;

export const isApiCall = url => API_ROUTES.test(url.pathname);

/** A `prepare` for `openApp` that fills `requests` with each request's URL. */
export const recordInto = requests => page =>
  page.on('request', request => requests.push(new URL(request.url())));
