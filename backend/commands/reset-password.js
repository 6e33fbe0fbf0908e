import { emailSchema } from '../../domain/accountSchemas.js';
import { issuePassword } from '../auth/index.js';
import { parseInput } from '../http/index.js';

export function register(program, withDatabase) {
  program
    .command('reset-password')
    .description('give an e-mail account a new random password')
    .argument('<email>', 'the account, which is signed out everywhere')
    .action(address => {
      const email = parseInput(emailSchema, address);
      return withDatabase(async ({ db }) => {
        const password = await issuePassword(db, email);
        console.log(`${email} was signed out everywhere.`);
        console.log(`password: ${password}`);
      });
    });
}
