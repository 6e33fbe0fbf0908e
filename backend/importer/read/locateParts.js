import { pointsOf, sortedIds } from './positions.js';

// Each batch costs a pass over the blocks that hold its nodes, and 16 bytes a node.
const NODES_PER_BATCH = 12_000_000;
const NODES_PER_MEMBER_WAY = 50;

/** Counts off the next items of a spool, with the nodes and ways that they need. */
function planBatch(items) {
  const batch = { count: 0, nodeLists: [], wayIds: [] };
  let nodeIds = [];
  for (let weight = 0; weight < NODES_PER_BATCH; batch.count++) {
    const { done, value: item } = items.next();
    if (done) break;
    for (const part of item.parts) {
      if (part.wayId !== undefined) batch.wayIds.push(part.wayId);
      for (const id of part.nodeIds ?? []) nodeIds.push(id);
      weight += part.nodeIds?.length ?? NODES_PER_MEMBER_WAY;
    }
    if (nodeIds.length > 100_000) {
      batch.nodeLists.push(Float64Array.from(nodeIds));
      nodeIds = [];
    }
  }
  batch.nodeLists.push(nodeIds);
  return batch;
}

/** Gives `points` to every part of the spooled items, and passes each item on. */
export async function locateParts(reader, spool, onItem) {
  const ahead = spool[Symbol.iterator]();
  const behind = spool[Symbol.iterator]();
  for (;;) {
    const { count, nodeLists, wayIds } = planBatch(ahead);
    if (count === 0) return;
    const ways = await reader.wayNodes(sortedIds([wayIds]));
    const ids = sortedIds([...nodeLists.splice(0), ...ways.values()]);
    const positions = await reader.locate(ids);
    for (let i = 0; i < count; i++) {
      const item = behind.next().value;
      for (const part of item.parts) {
        part.points ??= pointsOf(
          part.nodeIds ?? ways.get(part.wayId) ?? [],
          ids,
          positions,
        );
      }
      onItem(item);
    }
  }
}
