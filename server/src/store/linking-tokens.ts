import { exists, SellerTable, SharedTable, type NewRow, type Row } from './table';

export type LinkingToken = Row<'linkingTokens'>;

export class LinkingTokens extends SellerTable<'linkingTokens'> {
  protected readonly name = 'linkingTokens';

  add(token: NewRow<'linkingTokens'>): Promise<void> {
    return this.insert([token]);
  }

  mailedTo(address: string): Promise<LinkingToken[]> {
    return this.rows().where({ mailedTo: address });
  }

  holds(platformToken: string, now: Date): Promise<boolean> {
    return exists(this.rows().where({ platformToken }).where('expiresAt', '>', now));
  }

  /** Only the first call counts. */
  async spend(hash: string, carrierId: string, expiresAt: string): Promise<void> {
    await this.rows().where({ hash, spentOn: null }).update({ spentOn: carrierId, expiresAt });
  }

  async expireSpentOn(carrierId: string, now: Date): Promise<void> {
    await this.rows().where({ spentOn: carrierId }).update({ expiresAt: now.toISOString() });
  }

  async deleteMadeBefore(time: Date): Promise<void> {
    await this.rows().where('createdAt', '<', time).delete();
  }
}

/** A buyer comes with a token and no key, so the token must tell its seller. */
export class AllLinkingTokens extends SharedTable<'linkingTokens'> {
  protected readonly name = 'linkingTokens';

  unexpired(hash: string, now: Date): Promise<LinkingToken | undefined> {
    return this.rows().where({ hash }).where('expiresAt', '>', now).first();
  }
}
