import type { Draft } from '@einvoice/core/api/draft';
import { useState, type ReactNode } from 'react';
import { isRefused } from '../../backend/errors';
import { ConfirmButton } from '../../components/ConfirmButton';
import { ScheduleDialog } from '../../components/drafts/ScheduleDialog';
import { useErrorText, useTexts, useWords } from '../../i18n';
import { useAppNavigation } from '../../navigation/routes';
import { useAction } from '../../queries/action';
import { useDraftWrites } from '../../queries/drafts';
import { useReachable } from '../../state';
import { Button, Card, FieldNote, Row, toast } from '../../ui';
import { texts } from './texts';

/** What can be done to a draft while it is held. */
export function DraftChanges({ draft: { id, issueAt } }: { draft: Draft }): ReactNode {
  const t = useTexts(texts);
  const words = useWords();
  const errorText = useErrorText();
  const navigation = useAppNavigation();
  const offline = !useReachable();
  const writes = useDraftWrites(id);
  const [scheduling, setScheduling] = useState(false);

  // These dialogs go once the draft is closed, so they cannot say so themselves.
  function sayIfClosed(error: unknown): never {
    if (isRefused(error, 'draft_closed')) toast(errorText(error));
    throw error;
  }

  const schedule = useAction(
    (time: string | null) => writes.schedule(time).catch(sayIfClosed),
    () => setScheduling(false),
  );

  function askForTime(): void {
    schedule.reset();
    setScheduling(true);
  }

  return (
    <Card>
      <Row wrap>
        <Button
          grow
          label={t.changeContent}
          disabled={offline}
          onPress={() => navigation.navigate('EditDraft', { id })}
        />
        <Button grow label={t.changeTime} disabled={offline} onPress={askForTime} />
        <ConfirmButton
          grow
          destructive
          label={t.drop}
          disabled={offline}
          question={{ title: t.dropTitle, text: t.dropText, destructive: true }}
          onConfirm={() => writes.drop().catch(sayIfClosed)}
        />
      </Row>
      {offline && <FieldNote hint={words.unreachable} />}
      {scheduling && (
        <ScheduleDialog
          title={t.changeTime}
          confirmLabel={t.save}
          issueAt={issueAt}
          busy={schedule.busy}
          error={schedule.error}
          onConfirm={schedule.run}
          onClose={() => setScheduling(false)}
        />
      )}
    </Card>
  );
}
