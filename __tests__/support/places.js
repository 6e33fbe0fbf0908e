import { revise } from '../../backend/places/index.js';

let lastNode = 0;

export const makeFacts = overrides => ({
  osmId: `node/${++lastNode}`,
  name: `Test Shop ${lastNode}`,
  categoryId: 'cafe',
  keywords: [],
  lat: 40.7505,
  lon: -73.9855,
  street: null,
  city: null,
  state: 'NY',
  zip: null,
  phone: null,
  otherPhones: [],
  website: null,
  openingHours: null,
  tags: {},
  observedAt: '2025-06-01',
  ...overrides,
});

/** Stores new places, and gives their records in the same order. */
export const seedPlaces = (db, factsList) =>
  revise(db, async revision => {
    const first = await revision.newSerials(factsList.length);
    await revision.save(
      factsList.map((facts, index) => ({ serial: first + index, facts })),
    );
    const entries = await revision.entries(query =>
      query.where('serial', '>=', first).orderBy('serial'),
    );
    return entries.map(entry => entry.record);
  });
