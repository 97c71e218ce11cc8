import { warning } from '@einvoice/core/doctor/describe';
import { ofEachSeller } from './sellers';

export const checkEcpay = ofEachSeller(async function* ({ store, seller, settings }) {
  const merchants = await store.allSellers.apiKeys.merchants();
  const isMerchant = merchants.some(({ sellerId }) => sellerId === seller.id);
  if (isMerchant && !settings.memberCarrierType) yield warning('ecpay_carrier_refused');
});
