import { SellerTable, type NewRow } from './table';

/** Each attempt's XML, kept apart so that a verdict does not rewrite it. */
export class AttemptFiles extends SellerTable<'attemptFiles'> {
  protected readonly name = 'attemptFiles';

  async xmlOf(id: string): Promise<string | undefined> {
    return (await this.rows().where({ id }).first())?.xml;
  }

  /** Not through `insert`, whose JSON would be one more copy of a long document. */
  async add(files: NewRow<'attemptFiles'>[]): Promise<void> {
    await this.upsert(files).ignore();
  }
}
