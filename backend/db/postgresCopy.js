// Bulk inserts by COPY, which Kysely has no query for.
import { pipeline } from 'node:stream/promises';
import pg from 'pg';
import { from as copyFrom } from 'pg-copy-streams';

const ESCAPES = { '\\': '\\\\', '\t': '\\t', '\n': '\\n', '\r': '\\r' };
const NEEDS_ESCAPE = /[\\\t\n\r]/g;

function fieldText(value) {
  if (value === null) return '\\N';
  if (typeof value === 'string')
    return value.replace(NEEDS_ESCAPE, character => ESCAPES[character]);
  return typeof value === 'number' ? value : `\\\\x${value.toString('hex')}`;
}

/** As the only parameter of `copy … from stdin`: rows of text, numbers, Buffers and nulls. */
export class CopyRows {
  constructor(rows) {
    this.bytes = Buffer.concat(
      rows.map(row => Buffer.from(`${row.map(fieldText).join('\t')}\n`)),
    );
  }
}

export class CopyingClient extends pg.Client {
  query(text, parameters, ...rest) {
    if (!(parameters?.[0] instanceof CopyRows))
      return super.query(text, parameters, ...rest);
    return pipeline([parameters[0].bytes], super.query(copyFrom(text))).then(
      () => ({ command: 'COPY', rows: [] }),
    );
  }
}
