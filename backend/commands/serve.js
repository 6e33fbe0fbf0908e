import { applyUpdatedFacts } from '../ownership/index.js';
import { hasPlaces } from '../places/index.js';
import { serveUntilStopped } from '../server.js';

export const run = withDatabase =>
  withDatabase(async ({ db, settings }) => {
    await applyUpdatedFacts(db);
    if (!(await hasPlaces(db))) {
      console.log('There are no places yet. Add some with the import command.');
    }
    await serveUntilStopped({ db, settings, standIns: false });
  });
