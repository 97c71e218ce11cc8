import { ZERO_TAX_REASONS } from '@einvoice/core/api/invoice';
import {
  VOID_BEFORE_PICKUP,
  VOID_UNTIL,
  type SellerChanges,
  type SellerProfile,
} from '@einvoice/core/api/seller';
import Joi from 'joi';
import pLimit from 'p-limit';
import { forSeller, type Context } from '../context';
import { asAttachment, GET_ONLY } from '../http/attachment';
import type { SectionRoutes } from '../http/route';
import { oneOf, optionalText, text, type Shape } from '../http/shapes';
import { forgetSellers, visibleSellers } from '../keys/seller-choice';
import type { SellerRow } from '../store/sellers';
import { overviewOf } from './overview';
import { periodFiles } from './period-files';
import { addSeller, changeSeller, deleteSeller, setRetired, toSellerProfile } from './sellers';

const changes: Shape<SellerChanges> = {
  name: text,
  address: text,
  qrAesKey: text,
  taxRegistration: optionalText,
  headTaxId: optionalText,
  memberCarrierType: optionalText,
  linkingApiKey: optionalText,
  carrierCombinations: Joi.boolean(),
  voidBeforePickup: oneOf(VOID_BEFORE_PICKUP),
  voidUntil: oneOf(VOID_UNTIL),
  zeroTaxReason: oneOf(ZERO_TAX_REASONS).allow(null),
  printers: Joi.array().items(text).max(1000).unique(),
};

async function profile(context: Context, change: Promise<SellerRow>): Promise<SellerProfile> {
  const row = await change;
  forgetSellers(context);
  return toSellerProfile(forSeller(context, row));
}

export const sellerRoutes: SectionRoutes<'Sellers'> = {
  listSellers: {
    summary: 'List the sellers that the key may see',
    handle: async (context, { caller }) => ({
      items: (await visibleSellers(context, caller)).map(toSellerProfile),
      nextCursor: null,
    }),
  },

  getSellersOverview: {
    summary: "Get each seller's takings, alerts, numbers left and periods",
    handle: async (context, { caller }) => ({
      // Only a few at once, so that asking leaves the connections that sales need.
      items: await pLimit(3).map(await visibleSellers(context, caller), overviewOf),
      nextCursor: null,
    }),
  },

  getSellersFiles: {
    summary: "Export every seller's filing file and spreadsheets for a period",
    options: GET_ONLY,
    async handle(context, { caller, params: { period } }, reply) {
      const files = periodFiles(await visibleSellers(context, caller), period);
      return asAttachment(reply, `sellers-${period}.zip`, files);
    },
  },

  addSeller: {
    summary: 'Add a seller, such as a branch',
    body: {
      ...changes,
      taxId: text.required(),
      name: text.required(),
      address: text.required(),
      qrAesKey: text.required(),
    },
    handle: (context, { body }) => profile(context, addSeller(context, body)),
  },

  changeSeller: {
    summary: "Change a seller's details",
    body: changes,
    handle: (context, { params, body }) =>
      profile(context, changeSeller(context, params.taxId, body)),
  },

  deleteSeller: {
    summary: 'Delete a seller that has no records, with its keys',
    async handle(context, { params }) {
      await deleteSeller(context, params.taxId);
      forgetSellers(context);
    },
  },

  retireSeller: {
    summary: 'Stop a seller from issuing, and keep its records',
    handle: (context, { params }) => profile(context, setRetired(context, params.taxId, true)),
  },

  reinstateSeller: {
    summary: 'Let a retired seller issue again',
    handle: (context, { params }) => profile(context, setRetired(context, params.taxId, false)),
  },
};
