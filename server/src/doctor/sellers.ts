import type { Finding } from '@einvoice/core/api/setup';
import { ok, warning } from '@einvoice/core/doctor/describe';
import { pino } from 'pino';
import { forAllSellers, type Context } from '../context';
import { schemaState } from '../db/migrate';
import { checkSecretKey } from '../sellers/secret-key';
import { FIRST_SELLER_ID } from '../store/sellers';
import type { Check, Subject } from './check';

/** None until this release has started on the database. */
export async function sellersOf(subject: Subject): Promise<Context[]> {
  if ((await schemaState(subject.database)) !== 'current') return [];
  const installation = await subject.store.installation.find();
  if (!installation) return [];
  const secrets = await subject.store.installation.secrets();
  return forAllSellers({ ...subject, installation, secrets, log: pino() });
}

/** Whether a head office and a branch of it are both here. */
export const hasHeadOffice = (sellers: Context[]): boolean =>
  sellers.some((head) => sellers.some(({ seller }) => seller.headTaxId === head.seller.taxId));

/** When several sellers are looked at, each finding begins with a tax ID. */
export const ofEachSeller = (check: (context: Context) => AsyncIterable<Finding>): Check =>
  async function* (subject) {
    const sellers = (await sellersOf(subject)).filter(
      ({ seller }) => seller.id === (subject.sellerId ?? seller.id),
    );
    for (const context of sellers) {
      const whose = sellers.length > 1 ? `${context.seller.taxId}: ` : '';
      for await (const finding of check(context)) yield { ...finding, text: whose + finding.text };
    }
  };

export const isAboutFirst = ({ sellerId = FIRST_SELLER_ID }: Subject): boolean =>
  sellerId === FIRST_SELLER_ID;

export const checkFirstSeller: Check = async function* (subject) {
  if (!isAboutFirst(subject)) return;
  const { seller, platform, taxRegistration } = subject.settings;
  yield ok('first_seller', { name: seller.name, taxId: seller.taxId, platform });
  if (!taxRegistration && platform === 'production') yield warning('first_seller_unregistered');
};

export const checkFurtherSellers = ofEachSeller(async function* ({ seller, settings }) {
  if (seller.id === FIRST_SELLER_ID) return;
  const { name, taxId, headTaxId, retiredAt } = seller;
  yield ok('further_seller', { name, headTaxId: headTaxId ?? '', retiredAt: retiredAt ?? '' });
  if (!settings.taxRegistration && settings.platform === 'production') {
    yield warning('further_seller_unregistered', { taxId });
  }
});

export const checkStoredSecrets: Check = async function* ({ database, store, environment }) {
  if ((await schemaState(database)) !== 'current') return;
  if ((await checkSecretKey(store, environment)) > 0) yield ok('secrets_readable');
};
