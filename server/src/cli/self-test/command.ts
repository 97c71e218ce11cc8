import { Command, InvalidArgumentError } from 'commander';
import { readSettings } from '../../settings';
import { sellerOption } from '../with-context';
import type { Outcome } from './results';
import { MADE_UP_CODES } from './scenarios';
import { selfTest, type SelfTestOptions } from './self-test';

const EXIT_CODES: Record<Outcome, number> = { passed: 0, failed: 1, waiting: 2 };

function wholeNumber(text: string): number {
  if (!/^\d{1,6}$/.test(text)) throw new InvalidArgumentError('It must be a whole number.');
  return Number(text);
}

export const selfTestCommand = new Command('self-test')
  .description("run the authority's go-live scenarios and volume test through your Turnkey")
  .addOption(sellerOption())
  .option('--wait <minutes>', 'stop after this long without news', wholeNumber, 30)
  .option('--round <number>', 'another number starts afresh, with new invoices', wholeNumber, 1)
  .option('--buyer-tax-id <id>', 'of the business buyer', MADE_UP_CODES.buyerTaxId)
  .option('--mobile-barcode <code>', 'of the consumer', MADE_UP_CODES.mobileBarcode)
  .option('--citizen-certificate <code>', 'of the consumer', MADE_UP_CODES.citizenCertificate)
  .option('--donation-code <code>', 'of the charity', MADE_UP_CODES.donationCode)
  .action(async (options: SelfTestOptions) => {
    const setup = { settings: readSettings(process.env), clock: () => new Date() };
    process.exitCode = EXIT_CODES[await selfTest(setup, options, console.log)];
  });
