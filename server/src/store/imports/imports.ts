import type { ImportState } from '@einvoice/core/api/import';
import type { Page, PageQuery } from '@einvoice/core/api/page';
import type { Setback } from '@einvoice/core/api/problem';
import { readPage } from '../paging';
import type { Query } from '../query';
import {
  exists,
  only,
  SellerTable,
  SharedTable,
  WHOLE_PERIOD,
  type NewRow,
  type Row,
} from '../table';

// prettier-ignore
const HEAD_COLUMNS = [
  'id', 'sellerId', 'position', 'name', 'state', 'reading', 'createdAt', 'createdBy', 'confirmedBy', 'stopped',
  'choices', 'failure', 'ready', 'skipped', 'differing', 'faulty', 'issued', 'voidedBefore', 'totalAmount',
] as const;

export type ImportHead = Pick<Row<'imports'>, (typeof HEAD_COLUMNS)[number]>;

/** All but the file's bytes. */
export type ImportRow = ImportHead & Pick<Row<'imports'>, 'file' | 'errors'>;

/** The driver gets bytes as hex, and decoding a whole file at once would keep sales waiting. */
const PIECE_BYTES = 500_000;

const PIECE = /* sql */ `
  select substring(bytes from :start::integer for ${PIECE_BYTES}) as piece from imports
  where id = :id and seller_id = :sellerId
` as const;

const START_READING = /* sql */ `
  update imports set reading = reading + 1 where id = :id and seller_id = :sellerId and state = 'reading'
  returning reading, choices
`;

const PREVIEW_AGAIN = /* sql */ `
  update imports set state = 'reading', reading = reading + 1
  where seller_id = :sellerId and state in ('reading', 'previewed')
`;

export class Imports extends SellerTable<'imports'> {
  protected readonly name = 'imports';

  get(id: string): Promise<ImportRow> {
    const found = this.rows().where({ id });
    return only(found.select(...HEAD_COLUMNS, 'file', 'errors'), 'import');
  }

  getHead(id: string): Promise<ImportHead> {
    return only(this.#heads().where({ id }), 'import');
  }

  /** This lock also covers its orders. */
  lock(id: string): Promise<ImportHead> {
    return only(this.#heads().where({ id }).forNoKeyUpdate(), 'import');
  }

  /** Nothing if the import no longer waits to be read. */
  async startReading(id: string): Promise<Pick<ImportHead, 'reading' | 'choices'> | undefined> {
    return (await this.sql<Pick<ImportHead, 'reading' | 'choices'>>(START_READING, { id }))[0];
  }

  /** False if that reading has been overtaken. */
  lockReading(id: string, reading: number): Promise<boolean> {
    return exists(this.rows().where({ id, reading }).select('id').forNoKeyUpdate());
  }

  page(paging: PageQuery): Promise<Page<ImportHead>> {
    return readPage(this.#heads(), paging);
  }

  stalled(): Promise<ImportHead[]> {
    return this.#heads().where({ state: 'issuing' }).whereNotNull('failure');
  }

  async *bytes(id: string): AsyncGenerator<Buffer> {
    for (let start = 1; ; start += PIECE_BYTES) {
      const [found] = await this.sql<{ piece: Buffer | null }>(PIECE, { id, start });
      if (!found?.piece?.length) return;
      yield found.piece;
    }
  }

  async add(row: NewRow<'imports'>): Promise<void> {
    await this.upsert(row).ignore();
  }

  update(id: string, changes: Partial<Omit<NewRow<'imports'>, 'bytes'>>): Promise<void> {
    return this.updateEach([{ ...changes, id }]);
  }

  /** Gives how many were being issued. */
  stopAll(failure: Setback): Promise<number> {
    return this.rows().where({ state: 'issuing' }).update({ stopped: true, failure });
  }

  /** Has every unconfirmed file read again. A reading that is under way is overtaken. */
  async previewAgain(): Promise<void> {
    await this.sql(PREVIEW_AGAIN);
  }

  async replaceBytes(id: string, bytes: Buffer | null): Promise<void> {
    await this.rows().where({ id }).update({ bytes });
  }

  async delete(id: string): Promise<void> {
    await this.rows().where({ id }).delete();
  }

  #heads(): Query<Row<'imports'>, ImportHead> {
    return this.rows().select(...HEAD_COLUMNS);
  }
}

/** One look finds the imports that have work, however many sellers there are. */
export class AllImports extends SharedTable<'imports'> {
  protected readonly name = 'imports';

  /** Oldest first. */
  inState(state: Extract<ImportState, 'reading' | 'issuing'>): Promise<ImportHead[]> {
    const found = this.rows().where({ state }).orderBy('position');
    return found.select(...HEAD_COLUMNS);
  }

  async deleteExpired(now: Date): Promise<void> {
    await this.rows().where('expiresAt', '<', now).options(WHOLE_PERIOD).delete();
  }
}
