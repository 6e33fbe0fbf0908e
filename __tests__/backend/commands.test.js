import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  openTestDatabase,
  makeFacts,
  seedPlaces,
  startTestServer,
  temporaryFolder,
} from '../support/index.js';
import { consistentPlaces } from '../support/places.js';
import { runCommand, startServerProcess } from '../support/processes.js';

async function modeOf(server) {
  const { sample, standIns } = (await server.request('GET', '/health')).body;
  return { sample, standIns, places: (await consistentPlaces(server)).length };
}

test('start shows the sample town until there are places, and serve never does', async t => {
  const { db, env } = await openTestDatabase(t);
  const [sample, production] = await Promise.all(
    ['start', 'serve'].map(verb => startServerProcess(t, verb, env)),
  );
  const { places, ...mode } = await modeOf(sample);
  assert.deepEqual(mode, { sample: true, standIns: true });
  assert.ok(places > 300);
  assert.deepEqual(await modeOf(production), {
    sample: false,
    standIns: false,
    places: 0,
  });

  const email = 'staff@example.com';
  const { output } = await runCommand(t, ['reviewer', email], env);
  const body = { email, password: /password: (\S+)\n$/.exec(output)[1] };
  const signIn = server => server.request('POST', '/auth/signin', { body });
  assert.equal((await signIn(sample)).body.user.role, 'reviewer');
  assert.equal((await signIn(production)).status, 401);

  await seedPlaces(db, [makeFacts()]);
  const restarted = await startServerProcess(t, 'start', env);
  assert.deepEqual(await modeOf(restarted), {
    sample: false,
    standIns: true,
    places: 1,
  });
});

test('a command that cannot run says why in one line', async t => {
  const busyPort = new URL((await startTestServer(t)).url).port;
  const cases = [
    [{ PORT: 'eighty' }, /^PORT is not valid/],
    [
      { DATABASE_URL: 'mysql://me:secret@127.0.0.1/db' },
      /^DATABASE_URL is not valid/,
    ],
    [{ DATA_DIR: import.meta.filename }, /^Cannot open /],
    [{ PORT: busyPort }, /^Port \d+ is in use/],
  ];
  await Promise.all(
    cases.map(async ([env, message]) => {
      const { code, output } = await runCommand(t, ['serve'], {
        DATA_DIR: temporaryFolder(t),
        ...env,
      });
      assert.equal(code, 1);
      assert.match(output.trim().split('\n').at(-1), message);
      assert.doesNotMatch(output, /secret|\n\s+at /);
    }),
  );
});
