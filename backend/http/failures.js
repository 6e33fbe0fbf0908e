import { isDatabaseOutage } from '../db/index.js';
import { notFound, UserError } from '../errors.js';

export const MAX_BODY_KB = 64;

export function refuseUnknownRoute() {
  throw notFound('There is nothing at this address.');
}

function describeFailure(error) {
  if (error instanceof UserError) return error;
  if (error.type === 'entity.too.large') {
    const message = `The request body is over ${MAX_BODY_KB} KB.`;
    return { status: 413, code: 'body_too_large', message };
  }
  if (error.status >= 400 && error.status < 500) {
    const message =
      error.type === 'entity.parse.failed'
        ? 'The request body is not valid JSON.'
        : 'The request could not be read.';
    return { status: error.status, code: 'bad_request', message };
  }
  if (isDatabaseOutage(error)) {
    const message = 'The database is unavailable. Try again in a moment.';
    return { status: 503, code: 'unavailable', message };
  }
  const message = 'Something went wrong on our side.';
  return { status: 500, code: 'internal', message };
}

// Messages can quote what a person sent, so only the kind and the stack are kept.
function logFailure(log, error) {
  const frames = String(error.stack)
    .split('\n')
    .filter(line => line.startsWith('    at '));
  log([`${error.name} ${error.code ?? ''}`.trim(), ...frames].join('\n'));
}

export const answerFailure = log => (error, req, res, next) => {
  if (res.headersSent) return next(error);
  const { status, code, message } = describeFailure(error);
  if (status >= 500 && !(error instanceof UserError)) logFailure(log, error);
  if (status === 503) res.set('Retry-After', '2');
  res.removeHeader('ETag');
  res.removeHeader('Content-Encoding');
  res.set('Cache-Control', 'private, no-store').type('json');
  res.status(status).json({ error: { code, message } });
};
