import { NoAnswer, type Silence } from '../backend/errors';
import type { Language, Texts } from './texts';

const texts: Texts<Record<Silence | 'unexpected', string>> = {
  en: {
    unreachable: 'Server unreachable',
    tls: 'The secure connection failed: this device does not trust the server’s TLS certificate.',
    unknown_outcome: 'The server did not answer, so this may or may not have gone through.',
    not_our_server: 'Something answered at this address, but it is not an invoice server.',
    unexpected: 'Something went wrong on this device. Try again.',
  },
  zh: {
    unreachable: '無法連線到伺服器',
    tls: '無法建立安全連線：這台裝置不信任伺服器的 TLS 憑證。',
    unknown_outcome: '伺服器沒有回應，還不確定是否已經完成。',
    not_our_server: '這個網址有回應，但不是發票伺服器。',
    unexpected: '這台裝置發生問題，請再試一次。',
  },
};

/** Words an error that is not a refusal. */
export function failureText(error: unknown, language: Language): string {
  const t = texts[language];
  return error instanceof NoAnswer ? t[error.reason] : t.unexpected;
}
