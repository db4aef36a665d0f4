import { Mutex } from 'async-mutex';
import type { z } from 'zod';
import type { ChangeListener, KeyValueStorage } from './keyValueStorage';
import { deserializeValue, serializeValue } from './serialization';

export type StorageContext = { storage: KeyValueStorage; onChange: ChangeListener };

type Definition<Value> = { key: string; schema: z.ZodType<Value>; initialValue: Value };

/** One validated JSON value under one key. Calls run in order, so quick updates all survive. */
export class StoredValue<Value> {
  readonly key: string;
  private readonly context: StorageContext;
  private readonly definition: Definition<Value>;
  private readonly mutex = new Mutex();

  constructor(context: StorageContext, definition: Definition<Value>) {
    this.key = definition.key;
    this.context = context;
    this.definition = definition;
  }

  readValue(): Promise<Value> {
    return this.mutex.runExclusive(() => this.loadValue());
  }

  /** Rejects, without writing, if the stored value is unreadable. */
  updateValue(getNewValue: (value: Value) => Value): Promise<void> {
    return this.mutex.runExclusive(async () =>
      this.storeValue(getNewValue(await this.loadValue()))
    );
  }

  /** Overwrites the stored value, even an unreadable one. */
  replaceValue(value: Value): Promise<void> {
    return this.mutex.runExclusive(() => this.storeValue(value));
  }

  private async loadValue(): Promise<Value> {
    const json = await this.context.storage.getItem(this.key);
    return json === null
      ? this.definition.initialValue
      : deserializeValue(json, this.definition.schema);
  }

  private async storeValue(value: Value): Promise<void> {
    // Validated first, so that the app never stores a value that it cannot read.
    const json = serializeValue(this.definition.schema.parse(value));
    await this.context.storage.setMany({ [this.key]: json });
    this.context.onChange(this.key, value);
  }
}
