import { emailSchema } from '../../domain/accountSchemas.js';
import { makeReviewer } from '../auth/index.js';
import { parseInput } from '../http/index.js';

export function register(program, withDatabase) {
  program
    .command('reviewer')
    .description('make a reviewer, with a new random password')
    .argument('<email>', 'an existing account loses its password and sessions')
    .action(address => {
      const email = parseInput(emailSchema, address);
      return withDatabase(async ({ db }) => {
        const password = await makeReviewer(db, email);
        console.log(`${email} can now sign in to the reviewer page, /admin.`);
        console.log(`password: ${password}`);
      });
    });
}
