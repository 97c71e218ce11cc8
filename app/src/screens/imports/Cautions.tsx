import type { Import } from '@einvoice/core/api/import';
import type { ReactNode } from 'react';
import { useTexts } from '../../i18n';
import { useAppNavigation } from '../../navigation/routes';
import { useNumbersLeft } from '../../queries/tracks';
import { Button, formatNumber, Notice } from '../../ui';
import { previewTexts } from './preview-texts';

/** What to know before confirming. The preview says it, and the confirmation says it again. */
export function Cautions({ found, brief }: { found: Import; brief?: boolean }): ReactNode {
  const t = useTexts(previewTexts);
  const navigation = useAppNavigation();
  const { ready, faulty, differing, voidedBefore, file } = found;
  const left = useNumbersLeft() ?? Infinity;
  const say = (words: { title: string; text: string }): { title?: string; text: string } =>
    brief ? { text: words.title } : words;
  return (
    <>
      {faulty > 0 && <Notice tone="bad" {...say(t.faulty(formatNumber(faulty)))} />}
      {differing > 0 && <Notice tone="bad" {...say(t.differing(formatNumber(differing)))} />}
      {left < ready && (
        <Notice tone="warn" {...say(t.fewNumbers(formatNumber(left), formatNumber(ready)))}>
          {!brief && <Button label={t.openTracks} onPress={() => navigation.navigate('Tracks')} />}
        </Notice>
      )}
      {voidedBefore > 0 && <Notice tone="warn" {...say(t.voided(formatNumber(voidedBefore)))} />}
      {file?.layout === 'shopee' && ready > 0 && <Notice tone="warn" {...say(t.shopee)} />}
    </>
  );
}
