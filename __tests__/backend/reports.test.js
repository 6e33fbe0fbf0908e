import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { it } from 'node:test';
import { addHours } from 'date-fns';
import { makeReviewer, signUp } from '../support/accounts.js';
import { eachDatabase } from '../support/index.js';
import { MISSING, PIN, prepareReporter } from '../support/reports.js';

const statusesOf = async requests =>
  (await Promise.all(requests)).map(reply => reply.status).sort();

eachDatabase('reports', ({ startTestServer }) => {
  const setUp = async (t, shopCount, options) =>
    prepareReporter(await startTestServer(t, options), shopCount);

  it('waits as pending, for its sender only, and changes nothing', async t => {
    const { server, places, report, mine } = await setUp(t);
    const text = '<b>Sold</b> to "Ōak & Co" 🌳';
    const { status, body } = await report({ text, ...PIN });
    assert.equal(status, 201);
    assert.deepEqual(await mine(), [
      { ...body.report, text, status: 'pending', proposedLat: null },
    ]);
    const place = await server.request('GET', `/places/${places[0].id}`);
    assert.deepEqual(place.body.place, places[0]);

    const { token } = await signUp(server, 'other@example.com');
    const theirs = await server.request('GET', '/reports/mine', { token });
    assert.deepEqual(theirs.body.reports, []);
  });

  it('refuses bad input and stores none of it', async t => {
    const { report, mine } = await setUp(t);
    for (const [fields, status] of [
      [{ text: '  123456789  ' }, 400],
      [{ text: 'x'.repeat(1001) }, 400],
      [{ text: 'a null \0 character' }, 400],
      [{ issueType: 'spam' }, 400],
      [{ evidenceUrl: 'javascript:alert(1)' }, 400],
      [{ placeId: null }, 400],
      [{ placeId: randomUUID() }, 404],
      [{ issueType: 'missing_place' }, 400],
      [{ ...MISSING, proposedLat: 91 }, 400],
      [{ ...MISSING, proposedLat: 48.85, proposedLon: 2.35 }, 400],
    ]) {
      const reply = await report(fields);
      assert.equal(reply.status, status, JSON.stringify(fields));
    }
    assert.deepEqual(await mine(), []);
  });

  it('holds both limits under simultaneous requests to two servers', async t => {
    const { server, places, report, mine } = await setUp(t, 14);
    const servers = [server, await startTestServer(t, { sharing: server })];
    const race = drafts =>
      statusesOf(drafts.map((draft, at) => report(draft, servers[at % 2])));

    assert.deepEqual(await race(Array(4).fill({})), [201, 409, 409, 409]);
    assert.deepEqual(await race([MISSING, MISSING]), [201, 409]);
    assert.deepEqual(
      await race(places.slice(1).map(place => ({ placeId: place.id }))),
      [...Array(8).fill(201), ...Array(5).fill(429)],
    );
    assert.equal((await mine()).length, 10);
  });

  it('counts only reports still pending from the last 24 hours', async t => {
    let time = new Date();
    const { server, places, report, mine } = await setUp(t, 12, {
      now: () => time,
    });
    const send = async index =>
      (await report({ placeId: places[index].id })).status;
    for (let index = 0; index < 10; index++) await send(index);
    assert.equal(await send(10), 429);

    const [first] = await mine();
    await server.request('POST', `/admin/reports/${first.id}/decision`, {
      token: (await makeReviewer(server)).token,
      body: { decision: 'rejected' },
    });
    assert.equal((await report({ placeId: first.placeId })).status, 201);
    time = addHours(time, 23);
    assert.equal(await send(10), 429);
    time = addHours(time, 1);
    assert.deepEqual([await send(10), await send(0)], [201, 409]);
  });

  it('outlives a deleted account, with no user id', async t => {
    const { server, reporter, report } = await setUp(t);
    await report();
    const { token } = reporter;
    assert.equal(
      (await server.request('DELETE', '/me', { token })).status,
      200,
    );
    for (const table of ['users', 'sessions']) {
      const rows = await server.db.selectFrom(table).selectAll().execute();
      assert.deepEqual(rows, []);
    }
    const { body } = await server.request('GET', '/admin/reports', {
      token: (await makeReviewer(server)).token,
    });
    assert.deepEqual(
      body.reports.map(kept => [kept.userId, kept.reporterEmail, kept.text]),
      [[null, null, 'It was sold last spring.']],
    );
  });
});
