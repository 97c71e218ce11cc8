import { fault, ok, warning } from '@einvoice/core/doctor/describe';
import { BUYER_PREFIX } from '../invoices/buyer-link';
import { ARRIVAL_PATH, CALLBACK_PATH } from '../linking/paths';
import { platformOf, platformPage } from '../linking/protocol';
import type { Check } from './check';
import { isAboutFirst } from './sellers';

const PRIVATE_HOST =
  /^[^.]+$|^(10|127|192\.168|172\.(1[6-9]|2\d|3[01]))(\.\d+)+$|\.(localhost|local|lan|internal)$/;

export const checkBuyerPages: Check = async function* ({ settings: { publicUrl } }) {
  if (!publicUrl) return yield ok('public_url_unset');
  yield PRIVATE_HOST.test(new URL(publicUrl).hostname)
    ? warning('public_url_private', { url: publicUrl })
    : ok('public_url_ready', { url: `${publicUrl}${BUYER_PREFIX}/` });
};

export const checkMemberCarrier: Check = async function* (subject) {
  const { settings } = subject;
  const { memberCarrierType: type, publicUrl, platform } = settings;
  if (!type) {
    if (isAboutFirst(subject)) yield ok('member_carrier_unset');
    return;
  }
  const callback = `${publicUrl}${CALLBACK_PATH}`;
  yield ok('member_carrier_ready', { type, page: platformPage(settings), callback });

  const { pageUrl, api } = settings.linking;
  const arrival = { url: `${publicUrl}${ARRIVAL_PATH}` };
  yield api ? ok('linking_ready', arrival) : warning('linking_api_unset', arrival);

  const addresses = { LINKING_PAGE_URL: pageUrl, LINKING_API_URL: api?.url };
  for (const [setting, url] of Object.entries(addresses)) {
    const its = url && platformOf(url);
    if (its && its !== platform)
      yield fault('linking_other_platform', { setting, its, ours: platform });
  }
};
