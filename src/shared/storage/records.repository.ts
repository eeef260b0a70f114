import { randomUUID } from 'expo-crypto';
import PQueue from 'p-queue';
import { z } from 'zod';

import { Problem } from '@core/model';

import { checksumOf, chunksOf } from './chunks';
import type { KeyValueStore } from './keyValue.types';
import type { Packer } from './packers';
import type { RecordFormat } from './recordFormats';

export interface Listing<Summary> {
  summaries: Summary[];
  /** Records whose index entry is damaged or could not be read. They are left as they are. */
  unreadableIds: string[];
}

/** Every call rejects with a `Problem` when it fails. None waits for a timer. */
export interface Records<Item, Summary> {
  list(): Promise<Listing<Summary>>;
  open(id: string): Promise<Item>;
  /** Adds the item, or replaces the one with its id. If it fails, what was stored before stays. */
  save(item: Item): Promise<Summary>;
  /** Replaces a record with what is made of its summary. One that is not stored by its turn stays absent. */
  revise(id: string, revised: (stored: Summary) => Item): Promise<Summary | null>;
  /** Changes fields of the summary without touching the geometry. */
  amend(id: string, change: Partial<Omit<Summary, 'id'>>): Promise<Summary>;
  remove(id: string): Promise<void>;
}

const ENTRIES_PER_READ = 100;

const failedRead = (cause: unknown): never => {
  throw new Problem('storage.readFailed', {}, { cause });
};

const failedWrite = (cause: unknown): never => {
  if (cause instanceof Problem) throw cause;
  const isFull = /full|quota|no space/i.test(String(cause));
  throw new Problem(isFull ? 'storage.full' : 'storage.writeFailed', {}, { cause });
};

/** Leftover chunks only take up space, and the next launch sweeps them up. */
const leaveForSweep = (): void => {};

/** Records under `v1/<shelf>/`. docs/storage.md describes the keys and the order of writes. */
export function createRecordsIn<Item extends Summary, Summary extends { id: string }>(
  keyValue: KeyValueStore,
  shelf: string,
  format: RecordFormat<Item, Summary>,
): Records<Item, Summary> {
  const entrySchema = z.object({
    summary: format.summary,
    revision: z.string(),
    checksums: z.record(z.string(), z.array(z.number())),
  });
  type Entry = { summary: Summary; revision: string; checksums: Record<string, number[]> };

  const lists = Object.entries(format.lists) as [string, Packer<unknown>][];
  const indexPrefix = `v1/${shelf}/index/`;
  const chunkPrefix = `v1/${shelf}/chunk/`;
  const folderOf = (id: string, revision?: string): string =>
    `${chunkPrefix}${encodeURIComponent(id)}/${revision ? `${revision}/` : ''}`;
  const queue = new PQueue({ concurrency: 1 });
  let maySweep = true;

  const inTurn = <Result>(work: () => Promise<Result>): Promise<Result> =>
    queue.add(work, { throwOnTimeout: true });

  function writeInTurn<Result>(work: () => Promise<Result>): Promise<Result> {
    // After a failed write, iOS answers from memory with what its disk may not hold.
    return inTurn(() =>
      work().catch((cause) => {
        maySweep = false;
        return failedWrite(cause);
      }),
    );
  }

  function parseEntry(text: string | null): Entry | undefined {
    try {
      return entrySchema.parse(JSON.parse(text ?? '')) as Entry;
    } catch {
      return undefined;
    }
  }

  async function readEntry(id: string): Promise<Entry> {
    const text = await keyValue.get(indexPrefix + id).catch(failedRead);
    const entry = parseEntry(text);
    if (!entry) throw new Problem(text === null ? 'storage.missing' : 'storage.damaged');
    return entry;
  }

  /** Writes an index entry or, given null, removes it. `onUndone` runs if a failure surely changed nothing. */
  async function commit(id: string, entry: Entry | null, onUndone?: () => Promise<void>): Promise<void> {
    const key = indexPrefix + id;
    const put = (text: string | null): Promise<void> =>
      text === null ? keyValue.remove([key]) : keyValue.set(key, text);
    const before = await keyValue.get(key).catch((cause) => (entry ? failedRead(cause) : null));
    try {
      await put(entry && JSON.stringify(entry));
    } catch (cause) {
      // iOS keeps a refused value in memory, and would write it along with the next one.
      await put(before).then(onUndone, leaveForSweep);
      throw cause;
    }
  }

  async function removeChunks(isUnwanted: (key: string) => boolean): Promise<void> {
    await keyValue
      .keys()
      .then((keys) => keyValue.remove(keys.filter((key) => key.startsWith(chunkPrefix) && isUnwanted(key))))
      .catch(leaveForSweep);
  }

  /** One value that cannot be read fails a whole batch, so the batch is then read one by one. */
  const readBatch = (keys: string[]): Promise<(string | null)[]> =>
    keyValue.getMany(keys).catch(() => Promise.all(keys.map((key) => keyValue.get(key).catch(() => null))));

  async function list(): Promise<Listing<Summary>> {
    const keys = (await keyValue.keys().catch(failedRead)).filter((key) => key.startsWith(indexPrefix));
    const listing: Listing<Summary> = { summaries: [], unreadableIds: [] };
    const foldersInUse = new Set<string>();
    for (let from = 0; from < keys.length; from += ENTRIES_PER_READ) {
      (await readBatch(keys.slice(from, from + ENTRIES_PER_READ))).forEach((text, at) => {
        const id = keys[from + at].slice(indexPrefix.length);
        const entry = parseEntry(text);
        if (entry) listing.summaries.push(entry.summary);
        else listing.unreadableIds.push(id);
        foldersInUse.add(folderOf(id, entry?.revision));
      });
    }
    if (maySweep) {
      maySweep = false;
      const isInUse = (key: string): boolean =>
        [/[^/]+$/, /[^/]+\/[^/]+$/].some((end) => foldersInUse.has(key.replace(end, '')));
      await removeChunks((key) => !isInUse(key));
    }
    return listing;
  }

  async function open(id: string): Promise<Item> {
    const { summary, revision, checksums } = await readEntry(id);
    const item: Record<string, unknown> = { ...summary };
    for (const [field, packer] of lists) {
      const elements: unknown[] = [];
      if (!checksums[field]) throw new Problem('storage.damaged');
      for (const [number, checksum] of checksums[field].entries()) {
        const text = await keyValue.get(`${folderOf(id, revision)}${field}.${number}`).catch(failedRead);
        if (text === null || checksumOf(text) !== checksum) throw new Problem('storage.damaged');
        packer.unpack(text).forEach((element) => elements.push(element));
      }
      item[field] = elements;
    }
    return item as Item;
  }

  async function save(item: Item): Promise<Summary> {
    const fields: Record<string, unknown> = item;
    const rest = Object.entries(fields).filter(([field]) => !(field in format.lists));
    const summary = format.summary.parse(Object.fromEntries(rest));
    const entry: Entry = { summary, revision: randomUUID().slice(0, 8), checksums: {} };
    const folder = folderOf(item.id, entry.revision);
    const undo = (): Promise<void> => removeChunks((key) => key.startsWith(folder));
    try {
      for (const [field, packer] of lists) {
        const checksums: number[] = (entry.checksums[field] = []);
        // The screen gets its turn while each chunk is written.
        for (const text of chunksOf(fields[field] as unknown[], packer)) {
          await keyValue.set(`${folder}${field}.${checksums.length}`, text);
          checksums.push(checksumOf(text));
        }
      }
    } catch (cause) {
      await undo();
      throw cause;
    }
    await commit(item.id, entry, undo);
    await removeChunks((key) => key.startsWith(folderOf(item.id)) && !key.startsWith(folder));
    return summary;
  }

  return {
    list: () => inTurn(list),
    open: (id) => inTurn(() => open(id)),
    save: (item) => writeInTurn(() => save(item)),
    revise: (id, revised) =>
      writeInTurn(async () => {
        const entry = parseEntry(await keyValue.get(indexPrefix + id).catch(failedRead));
        return entry ? save(revised(entry.summary)) : null;
      }),
    amend: (id, change) =>
      writeInTurn(async () => {
        const entry = await readEntry(id);
        const summary = { ...entry.summary, ...change };
        await commit(id, { ...entry, summary });
        return summary;
      }),
    remove: (id) =>
      writeInTurn(async () => {
        await commit(id, null);
        await removeChunks((key) => key.startsWith(folderOf(id)));
      }),
  };
}
