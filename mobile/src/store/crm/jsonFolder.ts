/** The part of AsyncStorage that the store uses. A write of one key is all or nothing. */
export interface KeyValueStorage {
  getAllKeys(): Promise<string[]>;
  getMany(keys: string[]): Promise<Record<string, string | null>>;
  setItem(key: string, value: string): Promise<void>;
  removeMany(keys: string[]): Promise<void>;
}

/** The JSON values stored under one prefix. */
export class JsonFolder<Value> {
  constructor(
    private readonly storage: KeyValueStorage,
    private readonly prefix: string,
  ) {}

  private async keys(): Promise<string[]> {
    const keys = await this.storage.getAllKeys();
    return keys.filter(key => key.startsWith(this.prefix));
  }

  async readAll(): Promise<Map<string, Value>> {
    const stored = await this.storage.getMany(await this.keys());
    const values = new Map<string, Value>();
    for (const [key, json] of Object.entries(stored)) {
      if (json !== null) {
        values.set(key.slice(this.prefix.length), JSON.parse(json));
      }
    }
    return values;
  }

  write(name: string, value: Value): Promise<void> {
    return this.storage.setItem(this.prefix + name, JSON.stringify(value));
  }

  remove(name: string): Promise<void> {
    return this.storage.removeMany([this.prefix + name]);
  }

  async clear(): Promise<void> {
    await this.storage.removeMany(await this.keys());
  }
}
