import { addMinutes } from 'date-fns/addMinutes';
import { rateLimit } from 'express-rate-limit';
import { writeTransaction } from '../db/index.js';
import { UserError } from '../errors.js';
import { digest } from './secrets.js';

const WINDOW_MINUTES = 15;
const ATTEMPTS_PER_EMAIL = 10;
const REQUESTS_PER_CLIENT = 300;

const tooManyAttempts = () =>
  new UserError(`Too many attempts. Try again in ${WINDOW_MINUTES} minutes.`, {
    status: 429,
    code: 'too_many_attempts',
  });

/** Bounds the hashing that one client can ask of this process. */
export const throttleClient = () =>
  rateLimit({
    windowMs: WINDOW_MINUTES * 60_000,
    limit: REQUESTS_PER_CLIENT,
    legacyHeaders: false,
    handler: (req, res, next) => next(tooManyAttempts()),
  });

/**
 * Counted in the database, and before the password is checked, so neither
 * simultaneous guesses nor further servers add attempts.
 */
export async function countAttempt(db, email, now) {
  const { attempts } = await writeTransaction(db, async trx => {
    await trx
      .deleteFrom('sign_in_attempts')
      .where('expires_at', '<=', now.toISOString())
      .execute();
    return trx
      .insertInto('sign_in_attempts')
      .values({
        email_hash: digest(email),
        attempts: 1,
        expires_at: addMinutes(now, WINDOW_MINUTES).toISOString(),
      })
      .onConflict(conflict =>
        conflict.column('email_hash').doUpdateSet(eb => ({
          attempts: eb('sign_in_attempts.attempts', '+', 1),
        })),
      )
      .returning('attempts')
      .executeTakeFirstOrThrow();
  });
  if (attempts > ATTEMPTS_PER_EMAIL) throw tooManyAttempts();
}

export const clearAttempts = (trx, email) =>
  trx
    .deleteFrom('sign_in_attempts')
    .where('email_hash', '=', digest(email))
    .execute();
