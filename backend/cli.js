#!/usr/bin/env node
import { existsSync } from 'node:fs';
import { Command } from 'commander';
import * as importOwners from './commands/import-owners.js';
import * as importExtracts from './commands/import.js';
import * as resetPassword from './commands/reset-password.js';
import * as reviewer from './commands/reviewer.js';
import * as serve from './commands/serve.js';
import * as start from './commands/start.js';
import { isDatabaseOutage, usingDatabase } from './db/index.js';
import { UserError } from './errors.js';
import { hasPlaces } from './places/index.js';
import { readSettings, sampleSettings } from './settings.js';

const withDatabase = action => usingDatabase(readSettings(process.env), action);

/** Accounts belong to whatever `start` shows: the sample town, until an import. */
const withShownDatabase = action =>
  withDatabase(async real => {
    const sample = sampleSettings(real.settings);
    const showsSample =
      !real.settings.databaseUrl &&
      existsSync(sample.databaseFile) &&
      !(await hasPlaces(real.db));
    if (!showsSample) return action(real);
    console.log(
      'Nothing is imported yet, so this applies to the sample town only.',
    );
    return usingDatabase(sample, action);
  });

function describeFailure(error) {
  if (error instanceof UserError) return error.message;
  if (isDatabaseOutage(error)) {
    return `The database is unavailable: ${error.message || error.code}`;
  }
  return error.stack;
}

const program = new Command('independent-shop-map').description(
  'A map of locally owned US businesses, with ownership flags.',
);
for (const command of [start, serve, importExtracts, importOwners]) {
  command.register(program, withDatabase);
}
for (const command of [reviewer, resetPassword]) {
  command.register(program, withShownDatabase);
}

try {
  await program.parseAsync();
} catch (error) {
  console.error(describeFailure(error));
  process.exitCode = 1;
}
