import { SharedTable, type Row } from './table';

/** `path` is below Turnkey's folder, and `version` is its size and time. */
export type ResultFile = Row<'resultFiles'>;

/** Turnkey's files are read without being moved, so we remember which were. */
export class ResultFiles extends SharedTable<'resultFiles'> {
  protected readonly name = 'resultFiles';

  async knownAmong(paths: string[]): Promise<string[]> {
    const known = await this.rows().whereRaw('path = any (?)', [paths]).select('path');
    return known.map(({ path }) => path);
  }

  unreadableSince(since: Date): Promise<ResultFile[]> {
    return this.rows().whereNotNull('problem').where('readAt', '>', since).orderBy('path');
  }

  /** Those that were passed over because they hold one of these kinds of message. */
  passedOver(kinds: readonly string[]): Promise<ResultFile[]> {
    return this.rows().whereIn('unreadKind', kinds).orderBy('path');
  }

  async save(file: ResultFile): Promise<void> {
    await this.upsert(file, ['path']).merge();
  }

  async remove(path: string): Promise<void> {
    await this.rows().where({ path }).delete();
  }
}
