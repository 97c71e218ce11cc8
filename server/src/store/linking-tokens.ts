import { SellerTable, SharedTable } from './table';

export class LinkingTokens extends SellerTable<'linkingTokens'> {
  protected readonly name = 'linkingTokens';
}

/** A buyer comes with a token and no key, so the token must tell its seller. */
export class AllLinkingTokens extends SharedTable<'linkingTokens'> {
  protected readonly name = 'linkingTokens';
}
