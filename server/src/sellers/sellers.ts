import assert from 'node:assert';
import type { SellerChanges, SellerProfile, SellerRequest } from '@einvoice/core/api/seller';
import { FieldErrors } from '@einvoice/core/field-errors';
import { invalidField, notFound, Refusal } from '@einvoice/core/refusal';
import { MAX_SELLERS, readSeller } from '@einvoice/core/seller';
import { forSeller, type Context, type ServerContext } from '../context';
import { readSecrets, sealSecrets, settingsOf, type SellerSecrets } from '../seller-settings';
import type { Settings } from '../settings';
import { FIRST_SELLER_ID, type SellerRow } from '../store/sellers';
import type { SharedTables } from '../store/store';

export const toSellerProfile = ({ seller, settings }: Context): SellerProfile => ({
  taxId: seller.taxId,
  name: seller.name,
  address: seller.address,
  isFirst: seller.id === FIRST_SELLER_ID,
  taxRegistration: settings.taxRegistration,
  headTaxId: settings.headTaxId,
  memberCarrierType: settings.memberCarrierType,
  hasLinkingApiKey: settings.linking.api !== null,
  carrierCombinations: settings.carrierCombinations,
  voidBeforePickup: settings.voidBeforePickup,
  voidUntil: settings.voidUntil,
  zeroTaxReason: settings.zeroTaxReason,
  printers: settings.printers.map(({ name }) => name),
  retiredAt: seller.retiredAt,
});

/** Checks what depends on the server's own settings. */
function checkMeans(environment: Settings, given: SellerChanges, errors: FieldErrors): void {
  const { printers, publicUrl, mail, linking } = environment;
  if (given.printers?.some((name) => !printers.some((printer) => printer.name === name))) {
    errors.add('printers', 'invalid_choice', "Must be names from the server's setting PRINTERS.");
  }
  if (given.memberCarrierType && !(publicUrl && mail)) {
    errors.add(
      'memberCarrierType',
      'not_allowed',
      "Needs the server's settings PUBLIC_URL and SMTP_URL.",
    );
  }
  if (given.linkingApiKey && !linking.api) {
    errors.add('linkingApiKey', 'not_allowed', "Needs the server's setting LINKING_API_URL.");
  }
}

type NewSeller = Omit<SellerRow, 'id' | 'retiredAt' | 'withdrawalAnswer'>;

function toRow(
  environment: Settings,
  { taxId, name, address, qrAesKey, linkingApiKey, ...options }: Required<SellerRequest>,
): NewSeller {
  const headTaxId = options.headTaxId === taxId ? null : options.headTaxId;
  const secrets = sealSecrets(environment, taxId, { qrAesKey, linkingApiKey });
  return { taxId, name, address, options: { ...options, headTaxId }, secrets };
}

/** The platform knows only head offices and their branches, so a branch can have none of its own. */
function checkHeadOffice(
  server: ServerContext,
  { taxId, options }: NewSeller,
  all: SellerRow[],
): void {
  const headTaxId = options?.headTaxId;
  if (!headTaxId) return;
  const branches = all
    .map((row) => forSeller(server, row).seller)
    .filter((seller) => seller.headTaxId && seller.headTaxId !== seller.taxId);
  if (branches.some((branch) => branch.taxId === headTaxId)) {
    throw invalidField(
      'headTaxId',
      'not_allowed',
      'That seller is a branch. Name its head office.',
    );
  }
  if (branches.some((branch) => branch.headTaxId === taxId)) {
    throw invalidField('headTaxId', 'not_allowed', 'This seller is the head office of others.');
  }
}

export async function addSeller(server: ServerContext, request: SellerRequest): Promise<SellerRow> {
  const { store, environment } = server;
  const errors = new FieldErrors();
  const given = readSeller(request, errors);
  checkMeans(environment, given, errors);
  errors.refuseAny();
  const first = settingsOf(environment, await store.sellers.get(FIRST_SELLER_ID));
  const { carrierCombinations, voidBeforePickup, voidUntil } = first;
  const row = toRow(environment, {
    ...{ carrierCombinations, voidBeforePickup, voidUntil },
    ...{ taxRegistration: null, headTaxId: null, zeroTaxReason: null },
    ...{ memberCarrierType: null, linkingApiKey: null, printers: [] },
    ...given,
  });
  return store.transaction(async (trx) => {
    await trx.lock('sellers');
    const others = await trx.sellers.all();
    if (others.some(({ taxId }) => taxId === row.taxId)) {
      throw new Refusal('seller_exists', `The seller ${row.taxId} is here already.`);
    }
    if (others.length >= MAX_SELLERS) {
      throw new Refusal('too_large', `A server can have at most ${MAX_SELLERS} sellers.`);
    }
    checkHeadOffice(server, row, others);
    await trx.sellers.add(row);
    return (await trx.sellers.find(row.taxId)) ?? assert.fail();
  });
}

/** Does the work on a seller other than the first, while no other seller is added or changed. */
const withFurtherSeller = <Result>(
  { store }: ServerContext,
  taxId: string,
  work: (trx: SharedTables, row: SellerRow) => Promise<Result>,
): Promise<Result> =>
  store.transaction(async (trx) => {
    await trx.lock('sellers');
    const row = await trx.sellers.find(taxId);
    if (!row) throw notFound('seller');
    if (row.id === FIRST_SELLER_ID) {
      throw new Refusal(
        'seller_is_first',
        "The server's settings describe this seller. Change those.",
      );
    }
    return work(trx, row);
  });

/** After SECRET_KEY has been lost, giving the QR key again is the way back. */
function secretsBefore(
  environment: Settings,
  row: SellerRow,
  { qrAesKey }: SellerChanges,
): SellerSecrets {
  try {
    return readSecrets(environment, row);
  } catch (error) {
    if (qrAesKey) return { qrAesKey, linkingApiKey: null };
    throw error;
  }
}

export async function changeSeller(
  server: ServerContext,
  taxId: string,
  changes: SellerChanges,
): Promise<SellerRow> {
  const { environment } = server;
  const errors = new FieldErrors();
  const given = readSeller(changes, errors);
  checkMeans(environment, given, errors);
  errors.refuseAny();
  return withFurtherSeller(server, taxId, async (trx, row) => {
    const { name, address, options } = row;
    const before = {
      taxId,
      name,
      address,
      ...(options ?? assert.fail()),
      ...secretsBefore(environment, row, given),
    };
    const changed = toRow(environment, { ...before, ...given });
    if (given.headTaxId) checkHeadOffice(server, changed, await trx.sellers.all());
    return trx.sellers.update(row.id, changed);
  });
}

export const setRetired = (
  server: ServerContext,
  taxId: string,
  retired: boolean,
): Promise<SellerRow> =>
  withFurtherSeller(server, taxId, (trx, { id, retiredAt }) =>
    trx.sellers.update(id, {
      retiredAt: retired ? (retiredAt ?? server.clock().toISOString()) : null,
    }),
  );

export const deleteSeller = (server: ServerContext, taxId: string): Promise<SellerRow> =>
  withFurtherSeller(server, taxId, async (trx, row) => {
    if (await trx.sellers.deleteIfUnused(row.id)) return row;
    throw new Refusal('seller_has_records', 'This seller has records, so it can only be retired.');
  });
