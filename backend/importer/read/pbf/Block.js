import { PbfReader } from 'pbf';
import { checkedId, ELEMENT_TYPES, pointOrNull } from '../elements.js';
import { lowerBound } from '../positions.js';
import { fieldEnd } from './blobs.js';

const BLOCK = {
  strings: 1,
  group: 2,
  granularity: 17,
  dateGranularity: 18,
  latOffset: 19,
  lonOffset: 20,
};
const GROUP = { node: 1, dense: 2, way: 3, relation: 4 };
const GROUP_TYPES = {
  [GROUP.node]: 'node',
  [GROUP.way]: 'way',
  [GROUP.relation]: 'relation',
};
const DENSE = { ids: 1, info: 5, lats: 8, lons: 9, tags: 10 };
const ELEMENT = { id: 1, keys: 2, values: 3 };
const NODE = { lat: 8, lon: 9 };
const WAY = { nodeIds: 8, lats: 9, lons: 10 };
const RELATION = { roles: 8, ids: 9, types: 10 };
const INFO_TIMESTAMP = 2;
const NANODEGREES = 1e9;

// Decoded columns share these, as allocating one per block costs more than
// filling it. Each is good until its field is next decoded.
const columns = [];

function columnFor(field, length) {
  if (!(columns[field]?.length >= length))
    columns[field] = new Float64Array(length);
  return columns[field];
}

/** The busiest loop of a read, so the usual steps of up to three bytes skip the library. */
function addUpSteps(pbf, end, sums) {
  const bytes = pbf.buf;
  let length = 0;
  let sum = 0;
  let at = pbf.pos;
  while (at < end) {
    let zigzag = bytes[at];
    if (zigzag < 0x80) {
      at += 1;
    } else if (bytes[at + 1] < 0x80) {
      zigzag = (zigzag & 0x7f) | (bytes[at + 1] << 7);
      at += 2;
    } else if (bytes[at + 2] < 0x80) {
      zigzag =
        (zigzag & 0x7f) | ((bytes[at + 1] & 0x7f) << 7) | (bytes[at + 2] << 14);
      at += 3;
    } else {
      pbf.pos = at;
      sums[length++] = sum += pbf.readSVarint();
      at = pbf.pos;
      continue;
    }
    sums[length++] = sum += (zigzag >>> 1) ^ -(zigzag & 1);
  }
  return length;
}

/**
 * One block of elements. A message is first read as the position of each of
 * its fields, and only the fields that are then asked for are decoded.
 */
export class Block {
  #pbf;
  #stringTable;
  #stringStarts = [];
  #stringEnds = [];
  #strings = [];
  #groups = [];
  #granularity = 100;
  #millisecondsPerTick = 1000;
  #latOffset = 0;
  #lonOffset = 0;

  constructor(bytes) {
    const pbf = (this.#pbf = new PbfReader(bytes));
    for (let field; (field = pbf.nextField());) {
      if (field === BLOCK.strings) this.#stringTable = pbf.pos;
      else if (field === BLOCK.group) this.#groups.push(pbf.pos);
      else if (field === BLOCK.granularity)
        this.#granularity = pbf.readVarint();
      else if (field === BLOCK.dateGranularity)
        this.#millisecondsPerTick = pbf.readVarint();
      else if (field === BLOCK.latOffset)
        this.#latOffset = pbf.readVarint(true);
      else if (field === BLOCK.lonOffset)
        this.#lonOffset = pbf.readVarint(true);
    }
    if (pbf.pos !== pbf.length) throw new RangeError('A block ends early');
  }

  /** Moves to the embedded field at `position` and returns where it ends. */
  #enter(position) {
    this.#pbf.pos = position;
    return fieldEnd(this.#pbf);
  }

  #fields(position) {
    const pbf = this.#pbf;
    const end = this.#enter(position);
    const fields = [0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0];
    while (pbf.pos < end) {
      const tag = pbf.readVarint();
      if (tag >>> 3 < fields.length) fields[tag >>> 3] = pbf.pos;
      pbf.skip(tag);
    }
    if (pbf.pos !== end) throw new RangeError('A field runs past its message');
    return fields;
  }

  #number(position, isZigzag) {
    if (!position) throw new RangeError('A field is missing');
    this.#pbf.pos = position;
    return isZigzag ? this.#pbf.readSVarint() : this.#pbf.readVarint(true);
  }

  #numbers(fields, field) {
    const pbf = this.#pbf;
    const end = fields[field] ? this.#enter(fields[field]) : pbf.pos;
    const numbers = [];
    while (pbf.pos < end) numbers.push(pbf.readVarint());
    return numbers;
  }

  /** A list that is stored as the step from each number to the next. */
  #sums(fields, field) {
    const pbf = this.#pbf;
    const end = fields[field] ? this.#enter(fields[field]) : pbf.pos;
    const sums = columnFor(field, end - pbf.pos);
    return sums.subarray(0, addUpSteps(pbf, end, sums));
  }

  #lat = value => (this.#latOffset + this.#granularity * value) / NANODEGREES;
  #lon = value => (this.#lonOffset + this.#granularity * value) / NANODEGREES;

  /** For each string of the block, the flags that `keyFlags` gives it. */
  flagStrings(keyFlags) {
    const pbf = this.#pbf;
    const flags = [];
    const tableEnd = this.#enter(this.#stringTable);
    while (pbf.pos < tableEnd) {
      pbf.readVarint();
      const end = fieldEnd(pbf);
      this.#stringStarts.push(pbf.pos);
      this.#stringEnds.push(end);
      flags.push(keyFlags(pbf.buf, pbf.pos, end));
      pbf.pos = end;
    }
    this.#strings = new Array(flags.length);
    return Uint8Array.from(flags);
  }

  #string(index) {
    if (!(index < this.#strings.length)) throw new RangeError('No such string');
    return (this.#strings[index] ??= this.#pbf.buf.utf8Slice(
      this.#stringStarts[index],
      this.#stringEnds[index],
    ));
  }

  /** Calls `onDense(fields)` or `onElement(type, id, fields)` for each message. */
  forEach(onDense, onElement) {
    const pbf = this.#pbf;
    for (const group of this.#groups) {
      const end = this.#enter(group);
      while (pbf.pos < end) {
        const kind = pbf.readVarint() >>> 3;
        const fields = this.#fields(pbf.pos);
        const next = pbf.pos;
        if (kind === GROUP.dense) onDense(fields);
        else if (GROUP_TYPES[kind]) {
          const id = this.#number(fields[ELEMENT.id], kind === GROUP.node);
          onElement(GROUP_TYPES[kind], checkedId(id), fields);
        }
        pbf.pos = next;
      }
    }
  }

  denseIds = fields => this.#sums(fields, DENSE.ids);

  /** Calls `onNode(id, lon, lat)` for each node of a dense group that is among `wanted`. */
  densePositions(fields, wanted, onNode) {
    const ids = this.denseIds(fields);
    const lats = this.#sums(fields, DENSE.lats);
    const lons = this.#sums(fields, DENSE.lons);
    // No id between these two is wanted, which rules out most nodes at once.
    let gapStart = Infinity;
    let gapEnd = Infinity;
    for (let i = 0; i < ids.length; i++) {
      const id = ids[i];
      if (id > gapStart && id < gapEnd) continue;
      const index = lowerBound(wanted, id);
      const isWanted = wanted[index] === id;
      if (isWanted) onNode(id, this.#lon(lons[i]), this.#lat(lats[i]));
      gapStart = id;
      gapEnd = wanted[isWanted ? index + 1 : index] ?? Infinity;
    }
  }

  /** The nodes of a dense group whose keys' flags pass `isWanted`. */
  denseElements(fields, ids, flags, isWanted) {
    if (!fields[DENSE.tags]) return [];
    const pbf = this.#pbf;
    const end = this.#enter(fields[DENSE.tags]);
    const starts = new Map();
    for (let node = 0; pbf.pos < end; node++) {
      const start = pbf.pos;
      let found = 0;
      for (let key; (key = pbf.readVarint()); pbf.readVarint())
        found |= flags[key];
      if (found && isWanted(found, 'node')) starts.set(node, start);
    }
    if (pbf.pos !== end) throw new RangeError('Tags run past their field');
    if (starts.size === 0) return [];

    const lats = this.#sums(fields, DENSE.lats);
    const lons = this.#sums(fields, DENSE.lons);
    return Array.from(starts, ([node, start]) => {
      const tags = {};
      pbf.pos = start;
      for (let key; (key = pbf.readVarint());)
        tags[this.#string(key)] = this.#string(pbf.readVarint());
      return {
        type: 'node',
        id: checkedId(ids[node]),
        tags,
        lon: this.#lon(lons[node]),
        lat: this.#lat(lats[node]),
      };
    });
  }

  /** The flags of an element's keys, joined. */
  keyFlags(fields, flags) {
    if (!fields[ELEMENT.keys]) return 0;
    const end = this.#enter(fields[ELEMENT.keys]);
    let found = 0;
    while (this.#pbf.pos < end) found |= flags[this.#pbf.readVarint()];
    return found;
  }

  nodePosition = fields => ({
    lon: this.#lon(this.#number(fields[NODE.lon], true)),
    lat: this.#lat(this.#number(fields[NODE.lat], true)),
  });

  wayNodes(fields) {
    const ids = [];
    if (!fields[WAY.nodeIds]) return ids;
    const end = this.#enter(fields[WAY.nodeIds]);
    for (let id = 0; this.#pbf.pos < end;)
      ids.push((id += this.#pbf.readSVarint()));
    return ids;
  }

  #wayGeometry(fields) {
    if (!fields[WAY.lats]) return { nodeIds: this.wayNodes(fields) };
    const lons = this.#sums(fields, WAY.lons);
    const points = Array.from(this.#sums(fields, WAY.lats), (lat, i) =>
      pointOrNull(this.#lon(lons[i]), this.#lat(lat)),
    );
    return { points };
  }

  #members(fields) {
    const roles = this.#numbers(fields, RELATION.roles);
    const types = this.#numbers(fields, RELATION.types);
    return Array.from(this.#sums(fields, RELATION.ids), (id, i) => ({
      type: ELEMENT_TYPES[types[i]],
      id,
      role: this.#string(roles[i]),
    }));
  }

  element(type, id, fields) {
    const values = this.#numbers(fields, ELEMENT.values);
    const tags = {};
    this.#numbers(fields, ELEMENT.keys).forEach((key, i) => {
      tags[this.#string(key)] = this.#string(values[i]);
    });
    if (type === 'node')
      return { type, id, tags, ...this.nodePosition(fields) };
    if (type === 'way') return { type, id, tags, ...this.#wayGeometry(fields) };
    return { type, id, tags, members: this.#members(fields) };
  }

  /** When a node of a dense group was last edited, or 0. */
  newestEdit(fields) {
    if (!fields[DENSE.info]) return 0;
    const ticks = this.#sums(this.#fields(fields[DENSE.info]), INFO_TIMESTAMP);
    return (
      ticks.reduce((newest, tick) => Math.max(newest, tick), 0) *
      this.#millisecondsPerTick
    );
  }
}
