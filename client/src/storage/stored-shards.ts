import type { Shard } from '../replica/shards';
import type { Outlines } from './outlines';
import type { Page } from './page';

/** An account's shards as the launch found them. Each is decoded when it is first asked for. */
export class StoredShards {
  readonly names: readonly string[];
  private readonly pages = new Map<string, Page | undefined>();

  constructor(
    private readonly texts: Map<string, string>,
    private readonly decode: (name: string, text: string) => Page | undefined,
  ) {
    this.names = Array.from(texts.keys());
  }

  /** Nothing for a shard that was not stored, or is damaged. */
  page(name: string) {
    const text = this.texts.get(name);
    if (text !== undefined && !this.pages.has(name)) this.pages.set(name, this.decode(name, text));
    return this.pages.get(name);
  }

  get(name: string): Shard | undefined {
    return this.page(name)?.shard;
  }

  /** Decodes a shard, outlines it if that is still to do, and lets its text go. */
  finish(name: string, outlines: Outlines) {
    const [shard, text] = [this.get(name), this.texts.get(name)];
    if (shard && text && !outlines.has(name)) outlines.note(name, shard, text);
    this.texts.delete(name);
  }
}
