/** A refusal meant for a person: an HTTP error body, or a command's message. */
export class UserError extends Error {
  constructor(message, { status = 400, code = 'bad_request', cause } = {}) {
    super(message, { cause });
    this.name = 'UserError';
    this.status = status;
    this.code = code;
  }
}
