import { BOOK_FINDINGS } from './book-findings';
import { worded } from './definition';
import { MACHINE_FINDINGS } from './machine-findings';
import { ONLINE_FINDINGS } from './online-findings';
import { SERVICE_FINDINGS } from './service-findings';

/** All that `doctor` can find, with the words that the command, the API and the app use for it. */
export const FINDINGS = {
  check_failed: worded<'cause'>(({ cause }) => ({
    en: [cause],
    zh: [`這項檢查沒有通過：${cause}`],
  })),
  check_timed_out: worded(() => ({
    en: ['It did not answer in time.', 'Check again, or run "cli doctor" on the server.'],
    zh: ['等不到回應。', '請重新檢查，或在伺服器上執行「cli doctor」。'],
  })),
  ...BOOK_FINDINGS,
  ...MACHINE_FINDINGS,
  ...SERVICE_FINDINGS,
  ...ONLINE_FINDINGS,
};
