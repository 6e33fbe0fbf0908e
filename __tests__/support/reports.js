import { signUp } from './accounts.js';
import { makeFacts, seedPlaces } from './index.js';

export const PIN = { proposedLat: 39.835, proposedLon: -98.575 };
export const MISSING = { issueType: 'missing_place', ...PIN };

export const shopFacts = (index, overrides) =>
  makeFacts({
    osmId: `node/${index + 1}`,
    name: `Wren Books ${index + 1}`,
    categoryId: 'books',
    lat: 39.83,
    lon: -98.58,
    state: 'KS',
    ...overrides,
  });

/** Gives a server some shops, and a user who can report them. */
export async function prepareReporter(server, shopCount = 1) {
  const places = await seedPlaces(
    server.db,
    Array.from({ length: shopCount }, (_, index) => shopFacts(index)),
  );
  const reporter = await signUp(server);
  const { token } = reporter;
  return {
    server,
    places,
    reporter,
    report: (fields, via = server) =>
      via.request('POST', '/reports', {
        token,
        body: {
          placeId: places[0].id,
          issueType: 'wrong_ownership',
          text: 'It was sold last spring.',
          ...fields,
        },
      }),
    mine: async () =>
      (await server.request('GET', '/reports/mine', { token })).body.reports,
  };
}
