import { isDeepStrictEqual } from 'node:util';
import { boxContains } from '../../../domain/cells.js';
import { removeBasemap, saveBasemap } from '../../basemap/index.js';
import { isOneOf } from '../../db/index.js';
import { inBatches } from '../../inBatches.js';
import { hasPlaces } from '../../places/index.js';
import { isEditorsId, osmIdOfKey } from '../read/elements.js';
import { Spool } from '../scratch.js';
import {
  isMostOf,
  isNewer,
  latestDataTime,
  loadImports,
  recordImport,
  serialsOf,
} from './history.js';
import { Matcher } from './Matcher.js';
import { hasStreets, isWithinReach, Reach } from './Reach.js';
import { SerialSet } from './SerialSet.js';

const BATCH_SIZE = 5000;

function serialSetOf(imports, lists) {
  const set = new SerialSet();
  for (const earlier of imports) {
    for (const serial of serialsOf(earlier, lists)) set.add(serial);
  }
  return set;
}

const hasSameFacts = (before, now) =>
  isDeepStrictEqual({ ...before, observedAt: now.observedAt }, now);

/** Applies one extract to a revision, by the data rules of docs/importing.md. */
export class ExtractMerge {
  counts = { added: 0, changed: 0, unchanged: 0, removed: 0, older: 0 };

  #revision;
  #extract;
  #matcher;
  #id;
  #imports;
  #newerImports;
  #settledByNewer;
  #closedByNewer;
  #countKnownGone = 0;
  #reach = new Reach();
  #held = new SerialSet();
  #carried = new SerialSet();
  #dropped = new SerialSet();
  #formerTenants = [];

  constructor(revision, extract) {
    this.#revision = revision;
    this.#extract = extract;
    this.#matcher = new Matcher(revision, extract.findings);
  }

  async run(progress) {
    this.#imports = await loadImports(this.#revision);
    this.#id = (this.#imports.at(-1)?.id ?? 0) + 1;
    this.#newerImports = this.#imports.filter(earlier =>
      isNewer(earlier, this.#extract.dataTime),
    );
    this.#settledByNewer = serialSetOf(this.#newerImports, ['held', 'dropped']);
    this.#closedByNewer = new Set(
      this.#newerImports.flatMap(newer => newer.closed),
    );

    const outdating = await this.#storePlaces(progress);
    await this.#remove(await this.#entriesWith('serial', this.#formerTenants));
    const closed = this.#extract.findings.closedKeys().map(osmIdOfKey);
    await this.#removeClosed(closed);
    const superseded = this.#imports.filter(earlier =>
      this.#supersedes(earlier),
    );
    await this.#removeMissing(superseded);

    const serials = {
      held: this.#held,
      carried: this.#carried,
      dropped: this.#dropped,
      closed: closed.filter(osmId => !isEditorsId(osmId)),
      reach: this.#reach.of(this.#extract),
      basemaps: await this.#storeBasemap(superseded, outdating),
    };
    const dataTime = this.#extract.dataTime ?? latestDataTime(superseded);
    await recordImport(
      this.#revision,
      { id: this.#id, name: this.#extract.name, dataTime, serials },
      superseded,
    );
    return this.counts;
  }

  /** Gives the newer imports that would have superseded this file. */
  async #storePlaces(progress) {
    const total = this.#extract.findings.countPlaces();
    const undecided = new Spool(BATCH_SIZE);
    try {
      await this.#revision.saveLists(
        this.#changedEntries(undecided, done =>
          progress('Storing', done, total),
        ),
      );

      // A shop that a newer file of the same area lacks has closed since.
      const stillOpen = total - this.#countKnownGone;
      const outdating = this.#newerImports.filter(newer =>
        isMostOf(this.#countHeld(newer), stillOpen),
      );
      for (const batch of undecided.chunks()) {
        const current = batch.filter(
          facts => !outdating.some(newer => isWithinReach(newer.reach, facts)),
        );
        this.counts.older += batch.length - current.length;
        await this.#revision.save(await this.#newEntries(current));
      }
      return outdating;
    } finally {
      undecided.close();
    }
  }

  /** Lists of entries to save. Unknown places wait in `undecided` if a newer file may rule them out. */
  async *#changedEntries(undecided, onDone) {
    const { findings, dataTime } = this.#extract;
    const observedAt = (dataTime ?? new Date().toISOString()).slice(0, 10);
    const isFirst =
      this.#imports.length === 0 && !(await hasPlaces(this.#revision.db));
    if (!isFirst) await this.#revision.ensureLookupIndexes();
    let done = 0;
    for (const batch of inBatches(findings.placesByCell(), BATCH_SIZE)) {
      for (const facts of batch) {
        facts.observedAt = observedAt;
        this.#reach.add(facts);
      }
      const { updates, unknown } = isFirst
        ? { updates: [], unknown: batch }
        : await this.#matchKnown(batch);
      yield updates;
      if (this.#newerImports.length === 0) yield this.#newEntries(unknown);
      else unknown.forEach(facts => undecided.push(facts));
      onDone((done += batch.length));
    }
  }

  /** The entries that the batch changes, and the facts of places not yet stored. */
  async #matchKnown(batch) {
    const unknown = [];
    const updates = [];
    for (const { facts, entry, replaced } of await this.#matcher.match(batch)) {
      if (entry) this.#held.add(entry.serial);
      if (
        this.#closedByNewer.has(facts.osmId) ||
        (entry ? [entry] : replaced).some(({ serial }) =>
          this.#settledByNewer.has(serial),
        )
      ) {
        this.counts.older++;
        if (!entry || entry.removed) this.#countKnownGone++;
        continue;
      }
      this.#formerTenants.push(...replaced.map(({ serial }) => serial));
      if (!entry) {
        unknown.push(facts);
      } else if (!entry.removed && hasSameFacts(entry.facts, facts)) {
        this.counts.unchanged++;
      } else {
        this.counts[entry.removed ? 'added' : 'changed']++;
        updates.push({ ...entry, facts, importId: this.#id, removed: false });
      }
    }
    return { updates, unknown };
  }

  async #newEntries(batch) {
    if (batch.length === 0) return [];
    const first = await this.#revision.newSerials(batch.length);
    const entries = batch.map((facts, index) => ({
      serial: first + index,
      facts,
      links: {},
      importId: this.#id,
    }));
    for (const { serial } of entries) {
      this.#held.add(serial);
      this.#matcher.claim(serial);
    }
    this.counts.added += entries.length;
    return entries;
  }

  async #entriesWith(column, values) {
    if (values.length === 0) return [];
    return this.#revision.entries(query =>
      query.where(isOneOf(this.#revision.db, column, values)),
    );
  }

  async #remove(entries) {
    const gone = entries.filter(
      ({ serial, removed }) =>
        !removed &&
        !this.#held.has(serial) &&
        !this.#settledByNewer.has(serial),
    );
    gone.forEach(({ serial }) => this.#dropped.add(serial));
    await this.#revision.save(gone.map(entry => ({ ...entry, removed: true })));
    this.counts.removed += gone.length;
  }

  async #removeClosed(osmIds) {
    const { box } = this.#reach.of(this.#extract);
    const entries = await this.#entriesWith('osm_id', osmIds);
    await this.#remove(
      entries.filter(
        ({ facts }) => !isEditorsId(facts.osmId) || boxContains(box, facts),
      ),
    );
  }

  #countHeld(other) {
    let count = 0;
    for (const serial of serialsOf(other, ['held']))
      count += this.#held.has(serial);
    return count;
  }

  #supersedes(earlier) {
    if (this.#newerImports.includes(earlier)) return false;
    let stillOpen = 0;
    for (const serial of serialsOf(earlier, ['held']))
      stillOpen += !this.#dropped.has(serial);
    return isMostOf(this.#countHeld(earlier), stillOpen);
  }

  async #removeMissing(superseded) {
    for (const earlier of superseded) {
      for (const serial of serialsOf(earlier, ['dropped'])) {
        if (!this.#held.has(serial)) this.#dropped.add(serial);
      }
    }
    const others = this.#imports.filter(
      earlier => !superseded.includes(earlier),
    );
    const heldElsewhere = serialSetOf(others, ['held']);
    const missing = new Set();
    for (const earlier of superseded) {
      for (const serial of serialsOf(earlier, ['held', 'carried'])) {
        if (!this.#held.has(serial) && !this.#dropped.has(serial))
          missing.add(serial);
      }
    }

    const entries = await this.#entriesWith('serial', [...missing]);
    const missingOfKind = {};
    for (const { facts } of entries)
      missingOfKind[facts.categoryId] =
        (missingOfKind[facts.categoryId] ?? 0) + 1;
    const reach = this.#reach.of(this.#extract);
    await this.#remove(
      entries.filter(
        ({ serial, facts }) =>
          !heldElsewhere.has(serial) &&
          isWithinReach(reach, facts, {
            isLastOfKind: missingOfKind[facts.categoryId] === 1,
          }),
      ),
    );
    for (const serial of missing) {
      if (!this.#dropped.has(serial)) this.#carried.add(serial);
    }
  }

  /** Gives the names of the base maps that this import now answers for. */
  async #storeBasemap(superseded, outdating) {
    const inherited = superseded.flatMap(earlier => earlier.basemaps);
    const { isCitySized, sceneryCount } = this.#extract;
    if (
      !isCitySized ||
      sceneryCount === 0 ||
      (inherited.length > 0 && !hasStreets(this.#extract)) ||
      outdating.some(newer => newer.basemaps.length > 0)
    )
      return inherited;
    for (const name of inherited) await removeBasemap(this.#revision, name);
    const name = `import-${this.#id}`;
    await saveBasemap(this.#revision, name, this.#extract.scenery());
    return [name];
  }
}
