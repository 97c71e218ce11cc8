import { fault, warning } from '@einvoice/core/doctor/describe';
import type { Check } from './check';

/** Without Caddy's variables, there is nothing to say. */
export const checkCaddy: Check = async function* ({ settings: { publicUrl, caddy } }) {
  const { buyerAddress, siteAddress, shopNetworks } = caddy;
  const served = [buyerAddress, siteAddress].flatMap((name) => name?.toLowerCase() || []);
  const host = publicUrl && new URL(publicUrl).host;
  if (host && served.length > 0 && !served.includes(host)) {
    yield warning('caddy_other_host', { host, served: served.join(' ') });
  }
  if (buyerAddress && !shopNetworks) yield fault('caddy_networks_unset');
  if (shopNetworks?.includes(',')) yield fault('caddy_networks_comma');
};
