import type { Page, PageQuery } from '@einvoice/core/api/page';
import type { Knex } from 'knex';
import { readPage } from './paging';
import type { Changes, Query } from './query';
import { FIRST_SELLER_ID } from './sellers';
import { exists, only, SellerTable, SharedTable, type NewRow, type Row } from './table';

export type KeyRow = Row<'apiKeys'>;
export type WhichKey = Pick<KeyRow, 'id'> | Pick<KeyRow, 'name'>;

export class ApiKeys extends SellerTable<'apiKeys'> {
  protected readonly name = 'apiKeys';
  protected readonly allSellers: boolean = false;

  protected override rows(): Query<KeyRow> {
    return super.rows().where({ allSellers: this.allSellers });
  }

  private live(): Query<KeyRow> {
    return this.rows().where({ revokedAt: null });
  }

  page(paging: PageQuery): Promise<Page<KeyRow>> {
    return readPage(this.rows(), paging);
  }

  /** Gives nothing if a live key has the name. */
  async add(key: NewRow<'apiKeys'>): Promise<KeyRow | undefined> {
    return (
      await this.upsert({ ...key, allSellers: this.allSellers })
        .ignore()
        .returning('*')
    )[0];
  }

  isLive(which: WhichKey): Promise<boolean> {
    return exists(this.live().where(which));
  }

  lockLive(which: WhichKey): Promise<KeyRow> {
    return only(this.live().where(which).forUpdate(), 'key');
  }

  lockAdmins(): Promise<KeyRow[]> {
    return this.live().where({ role: 'admin' }).orderBy('id').forUpdate();
  }

  async update(id: string, changes: Changes<KeyRow>): Promise<void> {
    await this.rows().where({ id }).update(changes);
  }
}

/** The keys that serve all sellers. They are stored under the first, whose own keys cannot see them. */
export class KeysForAll extends ApiKeys {
  protected override readonly allSellers = true;

  constructor(db: Knex) {
    super(db, FIRST_SELLER_ID);
  }
}

/** A request's seller is not known until its key has been found. */
export class AllApiKeys extends SharedTable<'apiKeys'> {
  protected readonly name = 'apiKeys';

  /** Finds the live keys with these secrets. The first use of a key's next secret ends its old one. */
  async use(hashes: string[], now: Date): Promise<KeyRow[]> {
    const [, found] = await Promise.all([
      this.sql(
        `update api_keys set secret_hash = next_secret_hash, next_secret_hash = null
         where next_secret_hash = any (:hashes) and revoked_at is null`,
        { hashes },
      ),
      this.useBy('secretHash', hashes, now),
    ]);
    return found;
  }

  useBy(column: 'secretHash' | 'merchantId', values: string[], now: Date): Promise<KeyRow[]> {
    const keys = this.rows().where({ revokedAt: null }).whereIn(column, values);
    return keys.update({ lastUsedAt: now.toISOString() }, '*');
  }

  isLive(name: string): Promise<boolean> {
    return exists(this.rows().where({ name, revokedAt: null }));
  }

  /** A seller's own keys, and those for all sellers. */
  serving(sellerId: number): Promise<KeyRow[]> {
    return this.#serving(sellerId).orderBy('position');
  }

  pageServing(sellerId: number, paging: PageQuery): Promise<Page<KeyRow>> {
    return readPage(this.#serving(sellerId), paging);
  }

  #serving(sellerId: number): Query<KeyRow> {
    return this.rows().whereRaw('(all_sellers or seller_id = ?)', [sellerId]);
  }

  /** The live keys that have credentials for ECPay's interface. */
  merchants(): Promise<KeyRow[]> {
    return this.rows().where({ revokedAt: null }).whereNotNull('merchantId').orderBy('position');
  }
}
