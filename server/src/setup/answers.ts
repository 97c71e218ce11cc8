import type { SetupChanges } from '@einvoice/core/api/setup';
import { expiryFault } from '@einvoice/core/certificate';
import { FieldErrors } from '@einvoice/core/field-errors';
import { halfWidth } from '@einvoice/core/text';
import { taiwanDate } from '@einvoice/core/time';
import type { Context } from '../context';
import { forgetSellers } from '../keys/seller-choice';
import { isWithdrawalSet } from './checklist';
import { mailCodeOf } from './test-mail';

function checkAnswers(context: Context, answers: SetupChanges): void {
  const { voidBeforePickup, certificateExpiresOn, mailCode } = answers;
  const errors = new FieldErrors();
  if (voidBeforePickup && isWithdrawalSet(context)) {
    errors.add(
      'voidBeforePickup',
      'not_allowed',
      "The server's setting VOID_BEFORE_PICKUP decides this. Change or remove it, and restart.",
    );
  }
  const fault =
    certificateExpiresOn && expiryFault(certificateExpiresOn, taiwanDate(context.clock()));
  if (fault) errors.add('certificateExpiresOn', fault, 'Is too far ahead. Check the year.');
  if (mailCode !== undefined && halfWidth(mailCode) !== mailCodeOf(context)) {
    errors.add('mailCode', 'invalid_choice', 'Must be the code in the test mail.');
  }
  errors.refuseAny();
}

export async function saveAnswers(context: Context, answers: SetupChanges): Promise<void> {
  const { store, seller, settings } = context;
  const { voidBeforePickup, mailCode, ...own } = answers;
  checkAnswers(context, answers);
  await store.transaction(async (trx) => {
    if (voidBeforePickup) {
      await trx.lock('sellers');
      // A further seller's options hold its choice, whether it is made here or under Sellers.
      const { options } = await trx.sellers.get(seller.id);
      await trx.sellers.update(seller.id, {
        withdrawalAnswer: voidBeforePickup,
        options: options && { ...options, voidBeforePickup },
      });
    }
    if (mailCode) await trx.installation.noteAlertMailReached(settings.mail?.alertsTo ?? null);
    await trx.setups.save(own);
  });
  forgetSellers(context);
}
