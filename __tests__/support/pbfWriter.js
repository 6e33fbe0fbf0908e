// Writes made-up elements as OSM PBF. Field numbers are those of OSM's
// fileformat.proto and osmformat.proto.
//   { type: 'node', id, lat, lon, tags?, editedAt? }
//   { type: 'way', id, nodeIds, tags? }
//   { type: 'relation', id, members: [{ type, id, role }], tags? }
import { deflateSync } from 'node:zlib';
import { PbfWriter } from 'pbf';

const TYPES = ['node', 'way', 'relation'];

function message(write) {
  const pbf = new PbfWriter();
  write(pbf);
  return pbf.finish();
}

const steps = numbers => numbers.map((n, i) => n - (numbers[i - 1] ?? 0));
const toUnits = degrees => Math.round(degrees * 1e7);
const toSeconds = time => Math.floor(new Date(time).getTime() / 1000);

/** The length and header that go before a blob of `size` bytes. */
export function blobHeader(type, size) {
  const header = message(pbf => {
    pbf.writeStringField(1, type);
    pbf.writeVarintField(3, size);
  });
  const length = Buffer.alloc(4);
  length.writeUInt32BE(header.length);
  return Buffer.concat([length, header]);
}

/** `field` 1 stores the bytes raw, 3 as zlib; others only claim a compression. */
export function pbfBlob(
  type,
  bytes,
  { field = 3, rawSize = bytes.length } = {},
) {
  const blob = message(pbf => {
    pbf.writeVarintField(2, rawSize);
    pbf.writeBytesField(field, field === 3 ? deflateSync(bytes) : bytes);
  });
  return Buffer.concat([blobHeader(type, blob.length), blob]);
}

/** `bounds` is [west, south, east, north]; `dataTime` is ISO text. */
export function pbfHeader({ bounds, dataTime, features = [] } = {}) {
  const header = message(pbf => {
    if (bounds) {
      const [west, south, east, north] = bounds;
      const box = message(edges =>
        [west, east, north, south].forEach((degrees, i) =>
          edges.writeSVarintField(i + 1, toUnits(degrees) * 100),
        ),
      );
      pbf.writeBytesField(1, box);
    }
    for (const feature of ['OsmSchema-V0.6', 'DenseNodes', ...features])
      pbf.writeStringField(4, feature);
    if (dataTime) pbf.writeVarintField(32, toSeconds(dataTime));
  });
  return pbfBlob('OSMHeader', header);
}

function writeDense({ nodes, indexOf }, pbf) {
  const column = (field, pick) =>
    pbf.writePackedSVarint(field, steps(nodes.map(pick)));
  column(1, node => node.id);
  if (nodes.some(node => node.editedAt)) {
    pbf.writeMessage(5, () => {
      pbf.writePackedVarint(
        1,
        nodes.map(() => 1),
      );
      column(2, node => toSeconds(node.editedAt ?? 0));
    });
  }
  column(8, node => toUnits(node.lat));
  column(9, node => toUnits(node.lon));
  const indexes = [];
  for (const { tags } of nodes) {
    for (const key in tags) indexes.push(indexOf(key), indexOf(tags[key]));
    indexes.push(0);
  }
  pbf.writePackedVarint(10, indexes);
}

function writeElement({ element, indexOf }, pbf) {
  const { type, id, tags = {}, nodeIds, members } = element;
  if (type === 'node') pbf.writeSVarintField(1, id);
  else pbf.writeVarintField(1, id);
  pbf.writePackedVarint(2, Object.keys(tags).map(indexOf));
  pbf.writePackedVarint(3, Object.values(tags).map(indexOf));
  if (type === 'node') {
    pbf.writeSVarintField(8, toUnits(element.lat));
    pbf.writeSVarintField(9, toUnits(element.lon));
  } else if (type === 'way') {
    pbf.writePackedSVarint(8, steps(nodeIds));
  } else {
    pbf.writePackedVarint(
      8,
      members.map(({ role = '' }) => indexOf(role)),
    );
    pbf.writePackedSVarint(9, steps(members.map(member => member.id)));
    pbf.writePackedVarint(
      10,
      members.map(member => TYPES.indexOf(member.type)),
    );
  }
}

/** One data blob, with a group for each type of element in it. */
export function pbfBlock(elements, { dense = true, ...blobOptions } = {}) {
  // Index 0 ends a dense node's tags, so no string may have it.
  const indexes = new Map([[null, 0]]);
  const indexOf = text => {
    if (!indexes.has(text)) indexes.set(text, indexes.size);
    return indexes.get(text);
  };
  const groups = TYPES.map((type, i) =>
    message(pbf => {
      const ofType = elements.filter(element => element.type === type);
      if (type === 'node' && dense && ofType.length > 0)
        return pbf.writeMessage(2, writeDense, { nodes: ofType, indexOf });
      for (const element of ofType)
        pbf.writeMessage([1, 3, 4][i], writeElement, { element, indexOf });
    }),
  );
  const block = message(pbf => {
    pbf.writeMessage(1, () => {
      for (const text of indexes.keys()) pbf.writeStringField(1, text ?? '');
    });
    for (const group of groups) {
      if (group.length > 0) pbf.writeBytesField(2, group);
    }
  });
  return pbfBlob('OSMData', block, blobOptions);
}

/** The header and blocks of a file, for any iterable of elements, in its order. */
export function* pbfParts(elements, { blockSize = 8000, ...options } = {}) {
  yield pbfHeader(options);
  let block = [];
  for (const element of elements) {
    if (block.push(element) < blockSize) continue;
    yield pbfBlock(block, options);
    block = [];
  }
  if (block.length > 0) yield pbfBlock(block, options);
}

/** A whole file. Options: `bounds`, `dataTime`, `features`, `blockSize`, `dense`. */
export const pbfBytes = (elements, options) =>
  Buffer.concat([...pbfParts(elements, options)]);
