import assert from 'node:assert/strict';
import { it } from 'node:test';
import fc from 'fast-check';
import { reportSchema } from '../../domain/reportSchemas.js';
import { ISSUE_LABELS } from '../../domain/reportWording.js';

const check = (...property) => fc.assert(fc.property(...property), { seed: 5 });
const parse = fields =>
  reportSchema.safeParse({
    placeId: '00000000-0000-4000-8000-000000000001',
    issueType: 'other',
    text: 'Long enough to send.',
    ...fields,
  });

it('takes 10 to 1000 characters, not counting the spaces around them', () => {
  const length = fc.oneof(fc.nat(20), fc.integer({ min: 990, max: 1010 }));
  check(length, fc.nat(12), (count, padding) => {
    const text = `${' '.repeat(padding)}${'é'.repeat(count)}\n`;
    assert.equal(parse({ text }).success, count >= 10 && count <= 1000);
  });
});

it('keeps an evidence link exactly when it is http(s)', () => {
  const schemes = [
    'http',
    'HTTPS',
    'ftp',
    'javascript',
    'data',
    'java\tscript',
  ];
  check(fc.constantFrom(...schemes), fc.domain(), (scheme, host) => {
    const evidenceUrl = `${scheme}://${host}/news`;
    const { data } = parse({ evidenceUrl });
    const isWeb = scheme.toLowerCase().startsWith('http');
    assert.equal(data?.evidenceUrl, isWeb ? evidenceUrl : undefined);
  });
});

it('sends a position only for a missing place', () => {
  const types = fc.constantFrom(...Object.keys(ISSUE_LABELS));
  check(types, fc.integer({ min: -90, max: 90 }), (issueType, degrees) => {
    const { data } = parse({
      issueType,
      proposedLat: degrees,
      proposedLon: degrees,
    });
    const expected = issueType === 'missing_place' ? degrees : null;
    assert.deepEqual(
      [data.proposedLat, data.proposedLon],
      [expected, expected],
    );
  });
});
