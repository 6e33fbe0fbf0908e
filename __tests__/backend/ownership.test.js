import fc from 'fast-check';
import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import {
  OWNERSHIP_TAGS,
  decideOwnership,
  ownDomain,
} from '../../backend/ownership/index.js';
import { readShippedFacts } from '../../backend/ownership/shippedFacts.js';
import { CATEGORIES } from '../../domain/categories.js';
import { OWNERSHIP_STATUSES, isFlagged } from '../../domain/statuses.js';

const OPEN_MAP = [
  {
    sourceType: 'open_map',
    sourceName: 'Open map data',
    url: null,
    retrievedAt: '2026-05-01',
  },
];
const SOMEWHERE = {
  lat: 39.8,
  lon: -98.6,
  state: 'KS',
  street: '12 Alder Ave',
  city: 'Wichita',
  observedAt: '2026-05-01',
};

const decide = (name, categoryId, { links, review, ...facts } = {}) =>
  decideOwnership({
    facts: { ...SOMEWHERE, name, categoryId, tags: {}, ...facts },
    links,
    review,
  });

function assertFields(actual, expected) {
  assert.deepEqual(
    Object.fromEntries(Object.keys(expected).map(key => [key, actual[key]])),
    expected,
  );
}

describe('brands that are recognised', () => {
  const cases = [
    ['VCA Lakeside Animal Hospital', 'vet', {}, 'VCA Animal Hospitals'],
    ['VCA Elm Vet', 'vet', {}, 'VCA Animal Hospitals'],
    ['Blue Pearl Veterinary Partners', 'vet', {}, 'BluePearl'],
    ['Subway #1234', 'fast_food', {}, 'Subway'],
    ['SUBWAY 40211', 'restaurant', {}, 'Subway'],
    ['Subway - Elm Crossing', 'fast_food', {}, 'Subway'],
    ['Dunkin Donuts', 'cafe', {}, "Dunkin'"],
    ['McDonald’s Times Square', 'fast_food', {}, "McDonald's"],
    ['Wendys Wichita', 'fast_food', {}, "Wendy's"],
    ['Chickfila', 'fast_food', {}, 'Chick-fil-A'],
    ['Union Square Starbucks', 'cafe', {}, 'Starbucks'],
    ['Barnes and Noble Booksellers', 'books', {}, 'Barnes & Noble'],
    ['Home Depot', 'hardware', {}, 'The Home Depot'],
    ['Michaels', 'crafts', {}, 'Michaels'],
    ['Kentucky Fried Chicken', 'fast_food', {}, 'KFC'],
    ['Trader Joe', 'grocer', {}, "Trader Joe's"],
    ['Alamo/Enterprise', 'auto_sales', {}, 'Alamo'],
    ['Coco', 'bubble_tea', {}, 'CoCo'],
    ['CVS', 'pharmacy', {}, 'CVS Pharmacy'],
    ['Williams Sonoma', 'other', {}, 'Williams-Sonoma'],
    ['Van Leeuwen', 'ice_cream', {}, 'Van Leeuwen Ice Cream'],
    ['Perfect Teeth', 'dentist', { state: 'CO' }, 'Perfect Teeth'],
    ['Wawa', 'convenience', { state: 'PA' }, 'Wawa'],
    [
      "Moe's",
      'fast_food',
      { website: 'https://locations.moes.com/ks' },
      "Moe's Southwest Grill",
    ],
    [
      'Sage Dental',
      'dentist',
      { website: 'https://mysagedental.com' },
      'Sage Dental',
    ],
    ['Elm Vet', 'vet', { tags: { operator: 'VetCor, Inc.' } }, 'VetCor'],
    [
      'Elm Vet',
      'vet',
      { tags: { 'brand:wikidata': 'Q7906620' } },
      'VCA Animal Hospitals',
    ],
    ['Elm Cafe', 'cafe', { tags: { brand: 'Starbucks' } }, 'Starbucks'],
    [
      'Zorble Mart',
      'grocer',
      { tags: { brand: 'Zorble', 'brand:wikidata': 'Q1' } },
      'Zorble',
    ],
  ];
  for (const [name, categoryId, facts, brandName] of cases) {
    test(`${name} ${JSON.stringify(facts)}`, () => {
      const decision = decide(name, categoryId, facts);
      assert.ok(isFlagged(decision.ownershipStatus));
      assertFields(decision, { brandName, ownershipScope: 'brand' });
    });
  }
});

describe('shops that are not flagged', () => {
  const cases = [
    ['China Wok', 'fast_food'],
    ['China Wok', 'restaurant'],
    ["Moe's", 'restaurant'],
    ["Marco's", 'restaurant'],
    ['Michaels', 'salon'],
    ["Michael's Fabrics", 'crafts'],
    ['Subway Shoe Repair', 'tailor'],
    ['Subway Deli', 'deli'],
    ['Genesis Auto Care', 'auto_repair'],
    ['Midas Touch Detailing', 'auto_repair'],
    ['Hudson Market', 'convenience'],
    ['KungFu Kitchen', 'restaurant'],
    ['Red Robin Pizza', 'restaurant'],
    ["McDonald's Irish Pub", 'restaurant'],
    ['Coco', 'restaurant'],
    [
      'Mercedes-Benz of Wichita',
      'auto_sales',
      { tags: { 'brand:wikidata': 'Q36008' } },
    ],
    ['A Plus Store', 'convenience'],
    ['Pizza', 'fast_food'],
    ['City Vet', 'vet'],
    ['Aspen Dental Arts', 'dentist'],
    ['Ann Taylor', 'dentist'],
    ['Sage Dental', 'dentist'],
    ['Perfect Teeth', 'dentist'],
    ['Heartland Dental', 'dentist'],
    ['Wawa', 'convenience', { state: 'OR' }],
    ['Hofbräu Bierhaus', 'bar', { tags: { brand: 'Hofbräu München' } }],
    [
      'Hofbräu München Hall',
      'bar',
      { tags: { brand: 'Hofbräu München', 'brand:wikidata': 'Q265999' } },
    ],
    ['Alder Cycles', 'bike', { tags: { brand: 'Trek;Giant' } }],
    [
      'Alder Cycles',
      'bike',
      { tags: { brand: 'Trek', 'brand:wikidata': 'Q1067617' } },
    ],
    [
      'Toyota of Wichita',
      'auto_sales',
      { tags: { brand: 'Toyota', 'brand:wikidata': 'Q53268' } },
    ],
    [
      'Go Green',
      'smoke',
      { tags: { brand: 'Duane Reade', 'brand:wikidata': 'Q5310380' } },
    ],
    ['Subway', 'fast_food', { tags: { 'not:brand:wikidata': 'Q5;Q244457' } }],
    ['Sephora', 'cosmetics', { tags: { 'not:brand:wikidata': 'Q2408041' } }],
    [
      'Alder Flowers',
      'florist',
      { website: 'https://www.kroger.com/vendors/alder' },
    ],
    [
      'Elm Vet',
      'vet',
      { website: 'https://notthrivepetcare.com/thrivepetcare.com' },
    ],
  ];
  for (const [name, categoryId, facts] of cases) {
    test(`${name}, ${categoryId} ${JSON.stringify(facts ?? {})}`, () => {
      assertFields(decide(name, categoryId, facts), {
        rule: 7,
        ownershipStatus: 'independent_unverified',
        sources: OPEN_MAP,
      });
    });
  }
});

describe('what a decision says', () => {
  test('Bond Vet is backed by Warburg Pincus, with no invented date', () => {
    const decision = decide('Bond Vet', 'vet');
    assertFields(decision, {
      rule: 4,
      evidence: 'name',
      ownershipStatus: 'private_equity',
      ownerName: 'Warburg Pincus',
      ownerStake: 'unstated',
      ownershipChangedAt: null,
    });
    assert.equal(decision.sources[0].sourceType, 'public_research');
  });

  test('BluePearl has been part of Mars since the year 2015', () => {
    assertFields(decide('BluePearl', 'vet'), {
      ownershipStatus: 'chain',
      ownerName: 'Mars, Incorporated',
      ownershipChangedAt: '2015-01-01',
      ownershipChangedPrecision: 'year',
    });
  });

  test('a clinic that kept its name is known by its website', () => {
    const website = 'https://www.thrivepetcare.com/locations/elm';
    assertFields(decide('Elm Street Animal Clinic', 'vet', { website }), {
      evidence: 'domain',
      ownershipStatus: 'private_equity',
    });
  });

  test('several owners read as a list, with the parent between', () => {
    assertFields(decide('Midas', 'auto_repair'), {
      ownerName: 'BayPine and TSG Consumer Partners',
      ownerVia: 'Mavis',
    });
  });

  test('a chain with no researched owner names none', () => {
    assertFields(decide('Sephora', 'cosmetics'), {
      rule: 5,
      ownershipStatus: 'chain',
      ownerName: null,
    });
  });

  test('a cooperative member is independent, and the banner is named', () => {
    for (const facts of [
      {},
      { tags: { brand: 'Ace Hardware' } },
      { links: { hasNamesakes: true } },
    ]) {
      assertFields(decide("Miller's Ace Hardware", 'hardware', facts), {
        rule: 3,
        ownershipStatus: 'independent_unverified',
        localBanner: { name: 'Ace Hardware', kind: 'cooperative' },
        sources: OPEN_MAP,
      });
    }
    assert.equal(decide('Grace Hardware', 'hardware').localBanner, null);
  });

  test('every researched row has an owner, a dated source and a status', () => {
    for (const { name, ownership } of readShippedFacts().researched) {
      assert.ok(
        isFlagged(ownership.ownershipStatus) && ownership.ownerName,
        name,
      );
      assert.match(ownership.sources[0].url, /^https?:\/\//, name);
      assert.match(ownership.sources[0].retrievedAt, /^\d{4}-\d\d-\d\d$/, name);
    }
  });
});

describe('precedence', () => {
  const review = {
    ownership: {
      ownershipStatus: 'independent',
      decidedAt: '2027-03-01T10:00:00.000Z',
    },
  };
  const claims = (...rows) => ({
    partnerClaims: rows.map(([ownershipStatus, ownershipChangedAt]) => ({
      ownershipStatus,
      ownershipChangedAt,
      source: 'Partner list',
      retrievedAt: '2027-01-01',
    })),
  });
  const statusOf = (name, evidence) =>
    decide(name, 'vet', evidence).ownershipStatus;

  test('a reviewer outranks a partner, who outranks a brand', () => {
    const links = claims(['private_equity', '2020-01-01']);
    assert.equal(
      decide('BluePearl', 'vet', { links }).sources[0].sourceType,
      'partner_dataset',
    );
    assert.equal(
      decide('BluePearl', 'vet', { links, review }).sources[0].sourceType,
      'user_report',
    );
  });

  test('only a sale dated after a review beats it', () => {
    assert.equal(
      statusOf('Elm Vet', {
        review,
        links: claims(['private_equity', '2028-01-01']),
      }),
      'private_equity',
    );
    assert.equal(
      statusOf('Elm Vet', {
        review,
        links: claims(['private_equity', '2027-01-01']),
      }),
      'independent',
    );
    assert.equal(
      statusOf('Elm Vet', { review, links: claims(['private_equity', null]) }),
      'independent',
    );
  });

  test('only a sale dated after a partner’s independent row beats it', () => {
    assert.equal(
      statusOf('BluePearl', { links: claims(['independent', null]) }),
      'independent',
    );
    assert.equal(
      statusOf('BluePearl', { links: claims(['independent', '2010-01-01']) }),
      'chain',
    );
    assert.equal(
      statusOf('Elm Vet', {
        links: claims(['chain', '2028-01-01'], ['independent', null]),
      }),
      'chain',
    );
    assert.equal(
      statusOf('Elm Vet', {
        links: claims(['chain', '2020-01-01'], ['independent', null]),
      }),
      'independent',
    );
  });

  test('of two partners’ sales, the later stands in either order', () => {
    const sales = [
      ['chain', '2019-01-01'],
      ['private_equity', '2023-01-01'],
    ];
    assert.equal(
      statusOf('Elm Vet', { links: claims(...sales) }),
      'private_equity',
    );
    assert.equal(
      statusOf('Elm Vet', { links: claims(...sales.toReversed()) }),
      'private_equity',
    );
  });

  test('a review of other fields decides nothing, but its name is evidence', () => {
    assert.equal(
      decide('BluePearl', 'vet', {
        review: { fields: { phone: null }, ownership: null },
      }).rule,
      4,
    );
    assert.equal(
      decide('Elm Vet', 'vet', { review: { fields: { name: 'VCA Elm Vet' } } })
        .rule,
      4,
    );
  });

  test('a reviewer’s "unverified" shows only the open map source', () => {
    const ownership = {
      ...review.ownership,
      ownershipStatus: 'independent_unverified',
      ownerName: 'Mars',
    };
    assertFields(decide('BluePearl', 'vet', { review: { ownership } }), {
      rule: 1,
      ownerName: null,
      sources: OPEN_MAP,
    });
  });
});

test('pages on shared hosts have no own domain', () => {
  const shared = [
    'https://m.facebook.com/elm',
    'https://elm.business.site',
    'https://elm.square.site',
    null,
  ];
  assert.deepEqual(shared.filter(ownDomain), []);
  assert.equal(ownDomain('https://www.shop.fern.co.uk/a'), 'fern.co.uk');
});

test('any place gets a status and a source', () => {
  const text = fc.oneof(
    fc.string({ unit: 'grapheme' }),
    fc.constantFrom('Subway', 'Q244457', '__proto__', '(', 'the'),
  );
  const facts = fc.record({
    website: text,
    tags: fc.dictionary(fc.constantFrom(...OWNERSHIP_TAGS), text),
  });
  fc.assert(
    fc.property(
      text,
      fc.constantFrom(...CATEGORIES),
      facts,
      (name, { id }, more) => {
        const { ownershipStatus, sources } = decide(name, id, more);
        assert.ok(OWNERSHIP_STATUSES.includes(ownershipStatus));
        assert.ok(sources[0].sourceName && sources[0].retrievedAt);
      },
    ),
    { seed: 7, numRuns: 500 },
  );
});
