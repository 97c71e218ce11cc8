import { fault, warning, type Check } from './finding';

/** Compose gives the server all of `.env`. Without Caddy's variables, there is nothing to say. */
export const checkCaddy: Check = async function* ({ settings: { publicUrl }, env }) {
  const { BUYER_ADDRESS, SITE_ADDRESS, SHOP_NETWORKS } = env;
  const served = [BUYER_ADDRESS, SITE_ADDRESS].flatMap((name) => name?.toLowerCase() || []);
  const host = publicUrl && new URL(publicUrl).host;
  if (host && served.length > 0 && !served.includes(host)) {
    yield warning(
      `Buyers' links lead to ${host}, but Caddy answers only at ${served.join(' and ')}.`,
      "Make PUBLIC_URL's host the same as BUYER_ADDRESS, or as SITE_ADDRESS if the app is public.",
    );
  }
  if (BUYER_ADDRESS && !SHOP_NETWORKS) {
    yield fault(
      'BUYER_ADDRESS is set without SHOP_NETWORKS, so nobody can reach the app or the API.',
      'Set SHOP_NETWORKS to those who may, such as 192.168.1.0/24.',
    );
  }
  if (SHOP_NETWORKS?.includes(',')) {
    yield fault(
      'SHOP_NETWORKS has a comma, which Caddy cannot read.',
      'Separate them with spaces.',
    );
  }
};
