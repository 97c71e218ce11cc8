import { pino } from 'pino';
import { forAllSellers, type Context } from '../../context';
import { schemaState } from '../../db/migrate';
import { checkSecretKey } from '../../sellers/secret-key';
import { FIRST_SELLER_ID } from '../../store/sellers';
import { ok, warning, type Check, type Finding, type Setup } from './finding';

/** None until this release has started on the database. */
async function sellersOf(setup: Setup): Promise<Context[]> {
  if ((await schemaState(setup.database)) !== 'current') return [];
  const installation = await setup.store.installation.find();
  if (!installation) return [];
  const secrets = await setup.store.installation.secrets();
  return forAllSellers({
    ...setup,
    environment: setup.settings,
    installation,
    secrets,
    log: pino(),
  });
}

/** Whether a head office and a branch of it are both here. */
export async function hasHeadOffice(setup: Setup): Promise<boolean> {
  const sellers = (await sellersOf(setup)).map(({ seller }) => seller);
  return sellers.some((head) => sellers.some(({ headTaxId }) => headTaxId === head.taxId));
}

/** With several sellers, each finding begins with a tax ID. */
export const ofEachSeller = (check: (context: Context) => AsyncIterable<Finding>): Check =>
  async function* (setup) {
    const sellers = await sellersOf(setup);
    for (const context of sellers) {
      const whose = sellers.length > 1 ? `${context.seller.taxId}: ` : '';
      for await (const finding of check(context)) yield { ...finding, text: whose + finding.text };
    }
  };

export const checkFurtherSellers = ofEachSeller(async function* ({ seller, settings }) {
  if (seller.id === FIRST_SELLER_ID) return;
  const branch = settings.headTaxId ? `, a branch of ${settings.headTaxId}` : '';
  yield ok(`${seller.name}${branch}${seller.retiredAt ? ', retired' : ''}.`);
  if (!settings.taxRegistration && settings.platform === 'production') {
    yield warning(
      'The filing file needs its 稅籍編號.',
      `Run "sellers change ${seller.taxId} --tax-registration NUMBER".`,
    );
  }
});

export const checkStoredSecrets: Check = async function* ({ database, store, settings }) {
  if ((await schemaState(database)) !== 'current') return;
  if ((await checkSecretKey(store, settings)) > 0) yield ok('SECRET_KEY reads them all.');
};
