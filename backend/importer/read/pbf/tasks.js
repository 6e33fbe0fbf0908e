// The work on one blob, done on a worker thread for all but small files.
import { isWorthReading, keyFlagsFor, selectItems } from '../../tidy/select.js';
import { includesId, positionRecorder } from '../positions.js';
import { decoding, readBlob } from './blobs.js';
import { Block } from './Block.js';

const keyMatchers = new Map();

/** Looks keys up by their bytes, so the other strings of a block are never decoded. */
function keyMatcher(withBasemap) {
  if (!keyMatchers.has(withBasemap)) {
    const flags = keyFlagsFor(withBasemap);
    const outline = (length, first, last) =>
      (length << 16) | (first << 8) | last;
    const outlines = new Set(
      [...flags.keys()].map(key =>
        outline(key.length, key.charCodeAt(0), key.charCodeAt(key.length - 1)),
      ),
    );
    keyMatchers.set(withBasemap, (bytes, start, end) =>
      outlines.has(outline(end - start, bytes[start], bytes[end - 1]))
        ? (flags.get(bytes.latin1Slice(start, end)) ?? 0)
        : 0,
    );
  }
  return keyMatchers.get(withBasemap);
}

const withBlock = (fd, blob, read) =>
  decoding(blob.offset, () => read(new Block(readBlob(fd, blob))));

function widen(range, id) {
  if (id < range[0]) range[0] = id;
  if (id > range[1]) range[1] = id;
}

function widenToAll(range, ids) {
  for (let i = 0; i < ids.length; i++) widen(range, ids[i]);
}

/** The block's items, and the range of its ids, by which later passes skip it. */
function scan({ fd, withBasemap, needsEditTime }, blob) {
  const elements = [];
  const idRanges = { node: [Infinity, -Infinity], way: [Infinity, -Infinity] };
  let newestEdit = 0;

  withBlock(fd, blob, block => {
    const flags = block.flagStrings(keyMatcher(withBasemap));
    const hasKeys = isWorthReading(
      flags.reduce((all, flag) => all | flag, 0),
      'way',
    );
    block.forEach(
      fields => {
        const ids = block.denseIds(fields);
        widenToAll(idRanges.node, ids);
        if (needsEditTime)
          newestEdit = Math.max(newestEdit, block.newestEdit(fields));
        if (!hasKeys) return;
        for (const node of block.denseElements(
          fields,
          ids,
          flags,
          isWorthReading,
        ))
          elements.push(node);
      },
      (type, id, fields) => {
        if (type !== 'relation') widen(idRanges[type], id);
        if (hasKeys && isWorthReading(block.keyFlags(fields, flags), type)) {
          elements.push(block.element(type, id, fields));
        }
      },
    );
  });
  const items = elements.flatMap(element => selectItems(element, withBasemap));
  return { items, idRanges, newestEdit };
}

function wayNodes({ fd, ids }, blob) {
  const ways = [];
  withBlock(fd, blob, block =>
    block.forEach(
      () => {},
      (type, id, fields) => {
        if (type === 'way' && includesId(ids, id))
          ways.push([id, block.wayNodes(fields)]);
      },
    ),
  );
  return ways;
}

function locate({ fd, ids, positions }, blob) {
  const record = positionRecorder(ids, positions);
  withBlock(fd, blob, block =>
    block.forEach(
      fields => block.densePositions(fields, ids, record),
      (type, id, fields) => {
        if (type !== 'node') return;
        const { lon, lat } = block.nodePosition(fields);
        record(id, lon, lat);
      },
    ),
  );
}

const TASKS = { scan, wayNodes, locate };

export const runTask = ({ task, input, blobs }) =>
  blobs.map(blob => TASKS[task](input, blob));
