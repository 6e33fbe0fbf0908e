import assert from 'node:assert/strict';
import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';
import { brotliCompressSync, gzipSync } from 'node:zlib';
import { signUp } from '../support/accounts.js';
import {
  makeFacts,
  seedPlaces,
  startTestServer,
  temporaryFolder,
} from '../support/index.js';

const CELL = '-74.00,40.72,-73.96,40.76';

test('answers carry security headers that still allow plain http', async t => {
  const { request } = await startTestServer(t);
  const { headers } = await request('GET', '/nowhere');
  assert.equal(headers.get('x-content-type-options'), 'nosniff');
  assert.equal(headers.get('referrer-policy'), 'no-referrer');
  assert.equal(headers.get('x-powered-by'), null);
  assert.equal(headers.get('cache-control'), 'private, no-store');
  assert.match(headers.get('content-security-policy'), /script-src 'self';/);
  assert.doesNotMatch(
    headers.get('content-security-policy'),
    /upgrade-insecure/,
  );
});

test('only listed origins may call from a browser', async t => {
  const allowed = async (server, Origin) => {
    const { headers } = await server.request('GET', '/categories', {
      headers: { Origin },
    });
    return headers.get('access-control-allow-origin');
  };
  const listing = await startTestServer(t, {
    env: { CORS_ORIGINS: 'https://a.example, https://b.example/' },
  });
  assert.equal(
    await allowed(listing, 'https://b.example'),
    'https://b.example',
  );
  assert.equal(await allowed(listing, 'https://c.example'), null);
  assert.equal(
    await allowed(await startTestServer(t), 'https://b.example'),
    null,
  );
});

test('the rate limit believes X-Forwarded-For only behind a stated proxy', async t => {
  async function statuses(hops) {
    const env = { RATE_LIMIT_PER_MINUTE: '1', TRUST_PROXY_HOPS: hops };
    const { request } = await startTestServer(t, { env });
    const seen = [];
    for (const chain of ['192.0.2.1', '192.0.2.2', '192.0.2.9, 192.0.2.2']) {
      const headers = { 'X-Forwarded-For': chain };
      seen.push((await request('GET', '/categories', { headers })).status);
    }
    return seen;
  }
  assert.deepEqual(await statuses('0'), [200, 429, 429]);
  assert.deepEqual(await statuses('1'), [200, 200, 429]);
});

test('unreadable and oversized requests get a clear refusal', async t => {
  const { url, request } = await startTestServer(t);
  const huge = await request('POST', '/auth/signin', {
    body: { email: 'x'.repeat(70_000) },
  });
  assert.deepEqual(
    [huge.status, huge.body.error.code],
    [413, 'body_too_large'],
  );
  const broken = await fetch(`${url}/auth/signin`, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: '{"email":',
  });
  assert.equal(broken.status, 400);
  assert.match((await broken.json()).error.message, /not valid JSON/);
  assert.equal((await request('GET', '/places/%E0%A4%A')).status, 400);
});

test('logs hold no position, place, address, token or password', async t => {
  const lines = [];
  const server = await startTestServer(t, {
    env: { LOG_REQUESTS: 'true' },
    log: line => lines.push(line),
  });
  const [place] = await seedPlaces(server.db, [makeFacts()]);
  const { token, password } = await signUp(server, 'ada@example.com');
  await server.request('GET', `/places/${place.id}`, { token });
  await server.db.schema.dropTable('cells').execute();
  const failed = await server.request(
    'GET',
    `/places?bbox=${CELL}&format=packed`,
    { token },
  );
  assert.deepEqual([failed.status, failed.body.error.code], [500, 'internal']);

  const log = lines.join('\n');
  assert.match(log, /GET \/places\/:id 200/);
  assert.match(log, /SQLITE_ERROR/);
  for (const secret of [
    '40.72',
    place.id,
    'ada@',
    '127.0.0.1',
    token,
    password,
  ]) {
    assert.ok(!log.includes(secret), secret);
  }
});

test('stored cells are unzipped for a caller that takes no gzip', async t => {
  const { db, request } = await startTestServer(t);
  await seedPlaces(db, [makeFacts()]);
  const [zipped, plain] = await Promise.all(
    ['gzip', 'identity'].map(encoding =>
      request('GET', `/places?bbox=${CELL}&format=packed`, {
        headers: { 'Accept-Encoding': encoding },
      }),
    ),
  );
  assert.equal(zipped.headers.get('content-encoding'), 'gzip');
  assert.equal(plain.headers.get('content-encoding'), null);
  assert.deepEqual(plain.body, zipped.body);
});

test('the web build is served from its compressed copies', async t => {
  const WEB_DIR = temporaryFolder(t);
  const script = `app-${'a'.repeat(32)}.mjs`;
  for (const name of ['index.html', script]) {
    writeFileSync(path.join(WEB_DIR, name), name);
    writeFileSync(path.join(WEB_DIR, `${name}.br`), brotliCompressSync(name));
    writeFileSync(path.join(WEB_DIR, `${name}.gz`), gzipSync(name));
  }
  const { request } = await startTestServer(t, { env: { WEB_DIR } });
  for (const encoding of ['br', 'gzip', 'identity']) {
    const options = { headers: { 'Accept-Encoding': encoding } };
    const page = await request('GET', '/', options);
    assert.equal(page.body, 'index.html');
    assert.equal(page.headers.get('content-encoding') ?? 'identity', encoding);
    assert.equal(page.headers.get('cache-control'), 'public, no-cache');
    const { headers } = await request('GET', `/${script}`, options);
    assert.match(headers.get('content-type'), /javascript/);
    assert.match(headers.get('cache-control'), /immutable/);
  }
  assert.equal((await request('POST', '/')).body.error.code, 'not_found');
});
