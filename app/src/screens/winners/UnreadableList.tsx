import { lastDrawnPeriod } from '@einvoice/core/winners/last-draw';
import type { ReactNode } from 'react';
import { useTexts } from '../../i18n';
import { useHealth } from '../../queries/health';
import { useDraw } from '../../queries/winners';
import { Notice } from '../../ui';
import { EndWait } from './EndWait';
import { texts } from './texts';

/** A damaged file does not tell its period, so it is taken for the last draw's. */
export function UnreadableList({ file }: { file: string }): ReactNode {
  const t = useTexts(texts);
  const { data: draw } = useDraw(lastDrawnPeriod(useHealth().serverTime));
  return (
    <Notice tone="bad" title={t.unreadable} text={`${file}\n${t.unreadableText}`}>
      {draw && <EndWait draw={draw} label={t.noMore} />}
    </Notice>
  );
}
