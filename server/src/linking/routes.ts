import { FieldErrors } from '@einvoice/core/field-errors';
import { readMemberId } from '@einvoice/core/invoices/delivery';
import { Refusal } from '@einvoice/core/refusal';
import type { Routes } from '../http/route';
import { optionalText } from '../http/shapes';
import { carrierIdOf } from '../invoices/member-carrier';
import { readAddress } from './members';
import { linkPath } from './paths';
import { createToken } from './tokens';

export const linkingRoutes: Routes<'createMemberLink'> = {
  createMemberLink: {
    summary: 'Make a page on which a member who has signed in can link their carrier',
    body: { memberId: optionalText, buyerEmail: optionalText },
    example: { memberId: '1001' },
    async handle(context, { body }) {
      const { settings, store, clock } = context;
      if (!settings.memberCarrierType) {
        throw new Refusal(
          'setting_missing',
          'Without MEMBER_CARRIER_TYPE, there is no carrier to link.',
        );
      }
      const errors = new FieldErrors();
      const memberId = readMemberId(body.memberId, errors);
      const buyerEmail = readAddress(body.buyerEmail, errors);
      if (!memberId && !buyerEmail) errors.add('memberId', 'required', 'Give this or buyerEmail.');
      errors.refuseAny();

      const carrierIds = [carrierIdOf(context, { memberId, buyerEmail })];
      const { secret, expiresAt } = await createToken(store, { carrierIds }, clock());
      return { url: `${settings.publicUrl}${linkPath(secret)}`, expiresAt };
    },
  },
};
