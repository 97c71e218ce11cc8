import { SharedTable, type Row } from './table';

export type Trouble = Row<'troubles'>;

/** What stopped each background job the last time that it ran, for any server to report. */
export class Troubles extends SharedTable<'troubles'> {
  protected readonly name = 'troubles';

  find(filter: Partial<Trouble>): Promise<Trouble | undefined> {
    return this.rows().where(filter).first();
  }

  oneOfEachKind(): Promise<Trouble[]> {
    return this.rows().distinctOn('kind').orderBy('kind').orderBy('step');
  }

  async save(trouble: Trouble): Promise<void> {
    await this.upsert(trouble, ['step']).merge();
  }

  async clear(detail: string): Promise<void> {
    await this.rows().where({ detail }).delete();
  }
}
