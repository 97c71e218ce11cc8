import type { ReactNode } from 'react';
import { NoAnswer } from '../../../backend/errors';
import { useTexts, useWords } from '../../../i18n';
import { useAppNavigation } from '../../../navigation/routes';
import { useHolds } from '../../../queries/holds';
import { Button, ErrorNotice, Notice } from '../../../ui';
import { useTill } from '../till';
import { useHolding } from './holding';
import { holdTexts } from './texts';

/** For a hold that got no answer. After a reload the sale is gone, and only the list can tell. */
export function HoldNotice(): ReactNode {
  const t = useTexts(holdTexts);
  const words = useWords();
  const navigation = useAppNavigation();
  const holding = useTill((till) => till.holding);
  const { run, busy, error, letGo } = useHolding();
  if (!useHolds().inDoubt) return null;

  async function seeDrafts(): Promise<void> {
    await letGo();
    navigation.navigate('Drafts', undefined, { pop: true });
  }

  return (
    <>
      <Notice tone="warn" title={t.unknown} text={holding ? t.tryAgainHint : t.lookHint}>
        {holding && (
          <Button grow label={words.tryAgain} busy={busy} onPress={() => run(holding.request)} />
        )}
        <Button
          grow
          label={holding ? t.clearAndSee : t.seeDrafts}
          onPress={() => void seeDrafts()}
        />
      </Notice>
      {!(error instanceof NoAnswer) && <ErrorNotice error={error} />}
    </>
  );
}
