import type { ImportSummary } from '@einvoice/core/api/import';
import Ban from 'lucide-react-native/icons/ban';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import { useTexts } from '../../i18n';
import { Badge, STATE_LOOKS } from '../../ui';
import { texts } from './texts';

const WAITING = { icon: CircleAlert, tone: 'warn' } as const;

const LOOKS = {
  reading: STATE_LOOKS.pending,
  needs_input: WAITING,
  previewed: WAITING,
  nothing_ready: { icon: Ban },
  issuing: STATE_LOOKS.pending,
  held_up: STATE_LOOKS.failed,
  stopping: STATE_LOOKS.pending,
  stopped: WAITING,
  done: STATE_LOOKS.uploaded,
  done_in_part: WAITING,
  failed: STATE_LOOKS.failed,
};

/** Its state as its user sees it. Only one that left no order behind is plainly done. */
export function standingOf(found: ImportSummary): keyof typeof LOOKS {
  const { state, stopped, failure, ready, faulty, differing } = found;
  if (stopped) return state === 'done' ? 'stopped' : 'stopping';
  if (state === 'issuing' && failure) return 'held_up';
  if (state === 'previewed' && ready === 0) return 'nothing_ready';
  return state === 'done' && faulty + differing > 0 ? 'done_in_part' : state;
}

export function ImportBadge({ found }: { found: ImportSummary }): ReactNode {
  const standing = standingOf(found);
  return <Badge label={useTexts(texts).standing[standing]} {...LOOKS[standing]} />;
}
