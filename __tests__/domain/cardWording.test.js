import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { readableHours } from '../../domain/openingHours.js';
import {
  changeBanner,
  hasChangedHands,
  ownershipCaveat,
  ownershipFacts,
  spellDate,
} from '../../domain/ownershipWording.js';

process.env.TZ = 'Pacific/Honolulu';

const local = {
  ownershipStatus: 'independent_unverified',
  ownerName: null,
  ownershipChangedAt: null,
};
const bought = {
  name: 'Elm Vet',
  ownershipStatus: 'private_equity',
  ownerName: 'Acme Partners',
  ownerStake: 'control',
  ownershipChangedAt: '2021-01-01',
  ownershipChangedPrecision: 'year',
};

test('the banner claims no more than the source does', () => {
  for (const [change, banner] of [
    [{}, 'Now part of Acme Partners since 2021'],
    [{ ownerStake: 'pe_minority' }, 'Now part of Acme Partners since 2021'],
    [{ ownerStake: 'unstated' }, 'Backed by Acme Partners since 2021'],
    [{ ownerStake: 'lenders' }, 'Owned by its lenders since 2021'],
    [
      { ownerName: null, ownershipStatus: 'chain' },
      'Now part of a chain since 2021',
    ],
    [{ ownershipChangedAt: null }, null],
    [{ ownershipStatus: 'independent' }, null],
  ]) {
    assert.equal(changeBanner({ ...bought, ...change }), banner);
  }
});

test('a year seen from Honolulu is that year, with no invented day', () => {
  assert.deepEqual(ownershipFacts(bought), [
    { label: 'Owner', value: 'Acme Partners' },
    { label: 'Since', value: '2021' },
  ]);
  assert.equal(spellDate('2021-03-01', 'month'), 'March 2021');
  assert.equal(spellDate('2021-03-01', 'day'), 'March 1, 2021');
  assert.equal(spellDate('2024'), '2024');
});

test('evidence about a brand or a banner says so', () => {
  assert.match(
    ownershipCaveat({ ...bought, ownershipScope: 'brand' }),
    /brand’s.*newer.*franchisee/,
  );
  assert.equal(
    ownershipCaveat({ ...bought, ownershipScope: 'location' }),
    null,
  );
  const localBanner = { name: 'Ace Hardware', kind: 'cooperative' };
  assert.match(
    ownershipCaveat({ ...local, localBanner }),
    /Ace Hardware cooperative/,
  );
});

test('a sale is news, and a corrected spelling is not', () => {
  assert.ok(hasChangedHands(local, bought));
  assert.ok(hasChangedHands({ ...bought, ownershipStatus: 'chain' }, bought));
  assert.ok(
    hasChangedHands(bought, {
      ...bought,
      ownerName: 'Birch',
      ownershipChangedAt: '2026-01-01',
    }),
  );
  assert.ok(
    !hasChangedHands(bought, { ...bought, ownerName: 'Acme Partners LP' }),
  );
  assert.ok(!hasChangedHands(bought, local));
});

const lines = hours =>
  readableHours(hours).map(({ days, times }) =>
    `${days}|${times}`.replaceAll('\u00a0', ' '),
  );

test('opening hours read as people write them', () => {
  for (const [hours, expected] of [
    ['24/7', ['Every day|Open 24 hours']],
    ['11:00-02:00', ['Every day|11 AM – 2 AM']],
    ['Mo-Su 12:00-24:00', ['Every day|noon – midnight']],
    [
      'Mo-Fr 05:30-21:00, Sa,Su 06:30-19:00',
      ['Mon–Fri|5:30 AM – 9 PM', 'Sat, Sun|6:30 AM – 7 PM'],
    ],
    [
      'Tu 09:00-12:30,13:30-17:00; PH off',
      ['Tue|9 AM – 12:30 PM, 1:30 PM – 5 PM', 'Holidays|Closed'],
    ],
    ['Fr 18:00+', ['Fri|6 PM until late']],
    ['"by appointment"', ['|by appointment']],
  ]) {
    assert.deepEqual(lines(hours), expected);
  }
});

test('every rule of a week keeps its own line', () => {
  const time = fc
    .tuple(fc.nat(23), fc.constantFrom('00', '30'))
    .map(([hour, minute]) => `${hour}:${minute}`.padStart(5, '0'));
  const rule = fc
    .tuple(fc.constantFrom('Mo', 'Tu-Th', 'Sa,Su'), time, time)
    .map(([days, from, to]) => `${days} ${from}-${to}`);
  fc.assert(
    fc.property(
      fc.array(rule, { minLength: 1 }),
      fc.constantFrom(';', '; ', ', '),
      (rules, separator) => {
        assert.deepEqual(lines(rules.join(separator)), rules.flatMap(lines));
      },
    ),
    { seed: 4, numRuns: 200 },
  );
});
