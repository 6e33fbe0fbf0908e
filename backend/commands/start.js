import { existsSync, renameSync, rmSync } from 'node:fs';
import { usingDatabase } from '../db/index.js';
import { applyUpdatedFacts } from '../ownership/index.js';
import { hasPlaces } from '../places/index.js';
import { seedSample } from '../sample/index.js';
import { serveUntilStopped } from '../server.js';
import { sampleSettings } from '../settings.js';
import { runImport } from './import.js';

async function serveWithStandIns({ db, settings }) {
  await applyUpdatedFacts(db);
  await serveUntilStopped({ db, settings, standIns: true });
}

// Built under another name, so that an interrupted build is never served.
async function buildSample(file) {
  const draft = `${file}.draft`;
  for (const suffix of ['', '-wal', '-shm']) {
    rmSync(file + suffix, { force: true });
    rmSync(draft + suffix, { force: true });
  }
  await usingDatabase({ databaseFile: draft }, ({ db }) => seedSample(db));
  renameSync(draft, file);
  rmSync(`${draft}.lock`);
}

export const run = (withDatabase, extracts) =>
  withDatabase(async real => {
    if (extracts.length) await runImport(real.db, extracts);
    if (real.settings.databaseUrl || (await hasPlaces(real.db))) {
      return serveWithStandIns(real);
    }
    const sample = sampleSettings(real.settings);
    if (!existsSync(sample.databaseFile))
      await buildSample(sample.databaseFile);
    console.log(
      'Nothing is imported yet, so this shows a made-up sample town.',
    );
    return usingDatabase(sample, serveWithStandIns);
  });
