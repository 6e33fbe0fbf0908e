/** A refusal meant for a person: an HTTP error body, or a command's message. */
export class UserError extends Error {
  constructor(message, { status = 400, code = 'bad_request', cause } = {}) {
    super(message, { cause });
    this.name = 'UserError';
    this.status = status;
    this.code = code;
  }
}

export const notFound = message =>
  new UserError(message, { status: 404, code: 'not_found' });

export const tooManyAttempts = minutes =>
  new UserError(`Too many attempts. Try again in ${minutes} minutes.`, {
    status: 429,
    code: 'too_many_attempts',
  });
