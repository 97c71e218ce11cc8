import { BUYER_PREFIX } from '../../invoices/buyer-link';
import { ARRIVAL_PATH, CALLBACK_PATH } from '../../linking/paths';
import { platformOf, platformPage } from '../../linking/protocol';
import { fault, ok, warning, type Check } from './finding';

const PRIVATE_HOST =
  /^[^.]+$|^(10|127|192\.168|172\.(1[6-9]|2\d|3[01]))(\.\d+)+$|\.(localhost|local|lan|internal)$/;

export const checkBuyerPages: Check = async function* ({ settings: { publicUrl } }) {
  if (!publicUrl) {
    yield ok('PUBLIC_URL is not set, so invoices have no page for their buyers.');
  } else if (PRIVATE_HOST.test(new URL(publicUrl).hostname)) {
    yield warning(
      `Buyers and the platform cannot reach ${publicUrl} from the internet.`,
      'Set PUBLIC_URL to a public https address.',
    );
  } else {
    yield ok(`Links start with ${publicUrl}${BUYER_PREFIX}/. Try one from outside your network.`);
  }
};

export const checkMemberCarrier: Check = async function* ({ settings }) {
  const { memberCarrierType, publicUrl, platform, linking } = settings;
  if (!memberCarrierType) {
    yield ok('MEMBER_CARRIER_TYPE is not set, so a buyer with no carrier of their own gets paper.');
    return;
  }
  yield ok(
    `Type ${memberCarrierType}. Buyers link it at ${platformPage(settings)}, which calls ${publicUrl}${CALLBACK_PATH}.`,
  );
  yield linking.api
    ? ok(`Register ${publicUrl}${ARRIVAL_PATH} on the platform as your page for linking.`)
    : warning(
        'Buyers cannot start linking on the platform.',
        `Set LINKING_API_URL and LINKING_API_KEY, and register ${publicUrl}${ARRIVAL_PATH} there.`,
      );

  const addresses = { LINKING_PAGE_URL: linking.pageUrl, LINKING_API_URL: linking.api?.url };
  for (const [name, url] of Object.entries(addresses)) {
    const its = url && platformOf(url);
    if (its && its !== platform) {
      yield fault(`${name} is on the ${its} platform.`, `Use the ${platform} platform's address.`);
    }
  }
};
