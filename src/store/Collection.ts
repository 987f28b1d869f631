import intersection from 'lodash/intersection';
import orderBy from 'lodash/orderBy';
import pLimit from 'p-limit';
import uuid from 'react-native-uuid';
import type {z} from 'zod';
import {createStore, type StoreApi} from 'zustand/vanilla';
import type {KeyValueStorage} from '../services/Device';
import {logNonFatalError, StorageError} from '../services/errors';
import {decodeRecord, encodeRecord} from './recordFormat';

export interface CollectionOptions<Item> {
  name: string;
  schema: z.ZodType<Item>;
  getId(record: Item): string;
  /** Returns the ISO timestamp by which records are sorted, newest first. */
  getTimestamp?(record: Item): string;
  /** The oldest records beyond this count are deleted. */
  maxCount?: number;
}

/**
 * The only writer of one kind of record. Each record has its own random storage
 * key, so a value that cannot be decoded affects no other record and is never
 * overwritten. Writes run one at a time and appear in `state` once they succeed.
 */
export class Collection<Item> {
  private decodedState?: StoreApi<readonly Item[]>;
  private readonly keysById = new Map<string, string>();
  private readonly writeQueue = pLimit(1);

  constructor(
    private readonly storage: KeyValueStorage,
    private readonly options: CollectionOptions<Item>,
    private readonly storedEntries: readonly [
      key: string,
      value: string | null,
    ][],
  ) {}

  /** Decodes on first use, so that start-up does not pay for a large Library or History. */
  get state(): StoreApi<readonly Item[]> {
    this.decodedState ??= createStore(() =>
      this.sortRecords(this.decodeRecords()),
    );
    return this.decodedState;
  }

  listRecords(): readonly Item[] {
    return this.state.getState();
  }

  findRecord(id: string): Item | undefined {
    return this.listRecords().find(record => this.options.getId(record) === id);
  }

  /** Inserts `record`, or replaces the record with the same id. */
  putRecord(record: Item): Promise<void> {
    return this.updateRecord(this.options.getId(record), () => record);
  }

  /** Calls `update` after all earlier writes, so concurrent updates are not lost. */
  updateRecord(
    id: string,
    update: (current: Item | undefined) => Item,
  ): Promise<void> {
    return this.enqueueWrite(() =>
      this.writeRecord(update(this.findRecord(id))),
    );
  }

  deleteRecords(ids: readonly string[]): Promise<void> {
    return this.enqueueWrite(() => this.removeRecords(ids));
  }

  deleteAllRecords(): Promise<void> {
    return this.enqueueWrite(() =>
      this.removeRecords(this.listRecords().map(this.options.getId)),
    );
  }

  /** Changes a record in `state` only. For frequent updates such as progress. */
  patchInMemory(id: string, changes: Partial<Item>): void {
    this.publishRecords(
      this.listRecords().map(record =>
        this.options.getId(record) === id ? {...record, ...changes} : record,
      ),
    );
  }

  /**
   * Changes a record in `state` even if the write fails. For statuses that must
   * show on a full disk and that start-up recovery can derive again.
   */
  async patchBestEffort(id: string, changes: Partial<Item>): Promise<void> {
    await this.enqueueWrite(async () => {
      this.patchInMemory(id, changes);
      const record = this.findRecord(id);
      if (record) {
        await this.writeRecord(record);
      }
    }).catch(logNonFatalError);
  }

  private async enqueueWrite(write: () => Promise<void>): Promise<void> {
    try {
      await this.writeQueue(write);
    } catch (error) {
      throw new StorageError(this.options.name, error);
    }
  }

  private async writeRecord(input: Item): Promise<void> {
    const {name, schema, getId, maxCount = Infinity} = this.options;
    const record = schema.parse(input);
    const id = getId(record);
    const key = this.keysById.get(id) ?? `${name}/${uuid.v4()}`;
    await this.storage.setItem(key, encodeRecord(record));
    this.keysById.set(id, key);

    const otherRecords = this.listRecords().filter(
      other => getId(other) !== id,
    );
    this.publishRecords([record, ...otherRecords]);
    await this.removeRecords(otherRecords.slice(maxCount - 1).map(getId));
  }

  private async removeRecords(ids: readonly string[]): Promise<void> {
    const {getId} = this.options;
    const keys = intersection(this.listRecords().map(getId), ids).flatMap(
      id => this.keysById.get(id) ?? [],
    );
    if (keys.length === 0) {
      return;
    }
    await this.storage.removeMany(keys);
    ids.forEach(id => this.keysById.delete(id));
    this.publishRecords(
      this.listRecords().filter(record => this.keysById.has(getId(record))),
    );
  }

  private decodeRecords(): Item[] {
    const {schema, getId} = this.options;
    const records: Item[] = [];
    for (const [key, value] of this.storedEntries) {
      const record = value && decodeRecord(value, schema);
      if (record && !this.keysById.has(getId(record))) {
        this.keysById.set(getId(record), key);
        records.push(record);
      }
    }
    return records;
  }

  private sortRecords(records: Item[]): readonly Item[] {
    const {getTimestamp} = this.options;
    return getTimestamp ? orderBy(records, getTimestamp, 'desc') : records;
  }

  private publishRecords(records: Item[]): void {
    this.state.setState(this.sortRecords(records), true);
  }
}
