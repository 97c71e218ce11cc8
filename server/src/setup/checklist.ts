import type { Setup, SetupStep } from '@einvoice/core/api/setup';
import { isCertificateSafe } from '@einvoice/core/certificate';
import { forAllSellers, forSeller, type Context } from '../context';
import { findingsInTime } from '../doctor/checkup';
import { turnkeyFolderFaults } from '../doctor/folders';
import { hasHeadOffice } from '../doctor/sellers';
import type { Caller } from '../http/access';
import { FIRST_SELLER_ID } from '../store/sellers';
import type { Progress } from '../store/setups';

const OF_SERVER: SetupStep[] = ['folder', 'alertMail'];

/** What all sellers share is not for one seller's key among several. */
export const seesServer = ({ allSellers }: Caller, { hasOtherSellers }: Progress): boolean =>
  allSellers || !hasOtherSellers;

/** The environment describes only the first seller. */
export const isWithdrawalSet = ({ seller, environment }: Context): boolean =>
  seller.id === FIRST_SELLER_ID && environment.isVoidBeforePickupSet;

function stepsOf(
  context: Context,
  caller: Caller,
  progress: Progress,
  isFolderSound: boolean,
): Setup['steps'] {
  const alertsTo = context.settings.mail?.alertsTo;
  const done: Record<SetupStep, boolean> = {
    folder: isFolderSound,
    track: progress.hasTrack,
    upload: progress.upload === 'uploaded',
    printer: progress.hasPrinted,
    alertMail: Boolean(alertsTo) && alertsTo === progress.alertMailReached,
    withdrawal: isWithdrawalSet(context) || progress.withdrawalAnswer !== null,
    certificate: isCertificateSafe(progress.certificateExpiresOn, context.clock()),
  };
  const skipped: SetupStep[] = progress.skipped;
  return (Object.keys(done) as SetupStep[])
    .filter((step) => seesServer(caller, progress) || !OF_SERVER.includes(step))
    .map((step) => ({
      step,
      state: done[step] ? 'done' : skipped.includes(step) ? 'skipped' : 'open',
    }));
}

/** It is asked often, so it leaves the folder alone: until that has worked, the upload is open too. */
export async function isChecklistOffered(context: Context, caller: Caller): Promise<boolean> {
  if (caller.role !== 'admin' || context.seller.retiredAt) return false;
  const progress = await context.store.setups.progress();
  if (progress.dismissed) return false;
  // A certificate that nears its end years later is an alert's business.
  const isRenewal = (step: SetupStep): boolean =>
    step === 'certificate' && progress.certificateExpiresOn !== null;
  return stepsOf(context, caller, progress, true).some(
    ({ step, state }) => state === 'open' && !isRenewal(step),
  );
}

export async function readChecklist(asked: Context, caller: Caller): Promise<Setup> {
  // A request's settings may be a second old, and so lack an answer that has just been given.
  const context = forSeller(asked, await asked.store.sellers.get(asked.seller.id));
  const { store, settings } = context;
  const progress = await store.setups.progress();
  const { dismissed, upload, withdrawalAnswer, certificateExpiresOn } = progress;
  const withServer = seesServer(caller, progress);
  const folderFaults = withServer
    ? await findingsInTime(
        turnkeyFolderFaults(settings, hasHeadOffice(await forAllSellers(context))),
      )
    : [];
  const unlessSet = withdrawalAnswer ? 'answer' : 'default';
  return {
    steps: stepsOf(context, caller, progress, folderFaults.length === 0),
    dismissed,
    folderFaults,
    upload,
    alertsTo: (withServer && settings.mail?.alertsTo) || null,
    voidBeforePickup: settings.voidBeforePickup,
    voidDecidedBy: isWithdrawalSet(context) ? 'setting' : unlessSet,
    certificateExpiresOn,
  };
}
