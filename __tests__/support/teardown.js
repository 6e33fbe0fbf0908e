import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const stacks = new WeakMap();

/** Like `t.after`, but last in, first out: a server stops before its database. */
export function onTeardown(t, step) {
  if (!stacks.has(t)) {
    stacks.set(t, []);
    t.after(async () => {
      for (const undo of stacks.get(t).reverse()) await undo();
    });
  }
  stacks.get(t).push(step);
}

export function temporaryFolder(t) {
  const folder = mkdtempSync(path.join(tmpdir(), 'shop-map-'));
  onTeardown(t, () => rmSync(folder, { recursive: true, force: true }));
  return folder;
}
