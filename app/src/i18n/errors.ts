import type { Obstacle } from '@einvoice/core/api/problem';
import { Refusal } from '@einvoice/core/refusal';
import { NeedsServer, NoAnswer, type Silence } from '../backend/errors';
import { useFieldTexts } from './fields';
import { problemTexts } from './problems';
import { useTexts, type Texts } from './texts';

const texts: Texts<Record<Obstacle | Silence | 'needs_server' | 'unexpected', string>> = {
  en: {
    voided: 'It has already been voided.',
    period_over: 'Its period is over. A refund now takes an allowance.',
    has_allowance: 'It has an allowance. Void the allowance first.',
    not_uploaded: 'The platform has not confirmed it yet.',
    unreachable: 'Server unreachable',
    tls: 'The secure connection failed: this device does not trust the server’s TLS certificate.',
    unknown_outcome: 'The server did not answer, so this may or may not have gone through.',
    not_our_server: 'Something answered at this address, but it is not an invoice server.',
    needs_server: 'This needs your own server. The demo only has sample data.',
    unexpected: 'Something went wrong on this device. Try again.',
  },
  zh: {
    voided: '已經作廢了。',
    period_over: '已經跨期，退款請改開折讓單。',
    has_allowance: '已開立折讓，請先作廢折讓單。',
    not_uploaded: '財政部平台還沒有確認。',
    unreachable: '無法連線到伺服器',
    tls: '無法建立安全連線：這台裝置不信任伺服器的 TLS 憑證。',
    unknown_outcome: '伺服器沒有回應，還不確定是否已經完成。',
    not_our_server: '這個網址有回應，但不是發票伺服器。',
    needs_server: '這項功能需要連接您自己的伺服器，示範模式只有範例資料。',
    unexpected: '這台裝置發生問題，請再試一次。',
  },
};

const overlapTexts: Texts<(otherTrack: string) => string> = {
  en: (otherTrack) => `These numbers overlap the track ${otherTrack}.`,
  zh: (otherTrack) => `這段號碼與字軌 ${otherTrack} 重疊。`,
};

/** Words any error that a backend or the device can throw. */
export function useErrorText(): (error: unknown) => string {
  const t = useTexts(texts);
  const problems = useTexts(problemTexts);
  const fields = useFieldTexts();
  const overlap = useTexts(overlapTexts);

  return (error) => {
    if (error instanceof NoAnswer) return t[error.reason];
    if (error instanceof NeedsServer) return t.needs_server;
    if (!(error instanceof Refusal)) return t.unexpected;
    const { obstacle, otherTrack, errors: [first] = [] } = error.extras;
    if (obstacle) return t[obstacle];
    if (otherTrack) return overlap(otherTrack);
    return first ? `${problems[error.code]} ${fields[first.code]}` : problems[error.code];
  };
}
