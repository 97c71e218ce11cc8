import { warning } from './finding';
import { ofEachSeller } from './sellers';

export const checkEcpay = ofEachSeller(async function* ({ store, seller, settings }) {
  const merchants = await store.allSellers.apiKeys.merchants();
  if (settings.memberCarrierType || !merchants.some(({ sellerId }) => sellerId === seller.id))
    return;
  yield warning(
    "A sale with ECPay's own carrier (CarrierType 1) is refused.",
    "Set MEMBER_CARRIER_TYPE, or take that choice out of the shop's checkout.",
  );
});
