import { formatBox, cellAt, cellBox } from '../../domain/cells.js';
import { UserError } from '../errors.js';

const GRID_NUMBER = /^-?\d{1,3}(\.\d{1,2}0*)?$/;

export function parseInput(schema, value) {
  const { data, error } = schema.safeParse(value);
  if (!error) return data;
  const [{ path, message }] = error.issues;
  // Our own messages are whole sentences; zod's stock ones need the field.
  const standsAlone = !path.length || message.endsWith('.');
  throw new UserError(standsAlone ? message : `${path.join('.')}: ${message}`);
}

const badBox = message => new UserError(message, { code: 'bad_bbox' });

/** `[west, south, east, north]` from a `bbox=` value on the 0.01° grid. */
export function parseBox(text) {
  const edges = typeof text === 'string' ? text.split(',') : [];
  if (edges.length !== 4 || !edges.every(edge => GRID_NUMBER.test(edge))) {
    throw badBox(
      'bbox must be minLon,minLat,maxLon,maxLat, each rounded to 0.01°.',
    );
  }
  const [west, south, east, north] = edges.map(edge => Number(edge) || 0);
  if (west < -180 || east > 180 || south < -90 || north > 90) {
    throw badBox('bbox must lie within ±180° longitude and ±90° latitude.');
  }
  if (west >= east || south >= north) {
    throw badBox(
      'bbox minimums must be below its maximums. Split a box that crosses 180°.',
    );
  }
  return [west, south, east, north];
}

/** The 0.04° cell that a `bbox=` value names. */
export function parseBaseCell(text) {
  const box = parseBox(text);
  const cell = cellAt({ lon: box[0], lat: box[1] });
  if (cellBox(cell).some((edge, index) => edge !== box[index])) {
    throw badBox(
      `bbox must be one 0.04° cell, such as ${formatBox(cellBox(cell))}.`,
    );
  }
  return cell;
}
