import Copy from 'lucide-react-native/icons/copy';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState, type ReactNode } from 'react';
import { useTexts, useWords } from '../../i18n';
import { useAction } from '../../queries/action';
import { useDevice } from '../../state';
import { Button, FieldNote, IconButton, toast } from '../../ui';
import { AddressDialog } from './AddressDialog';
import { Step, type DutyProps } from './Step';
import { winnerTexts } from './texts';

export function AddressStep({ id, winner, canAct }: DutyProps): ReactNode {
  const t = useTexts(winnerTexts);
  const words = useWords();
  const [editing, setEditing] = useState(false);
  const copy = useAction(useDevice().copy, () => toast(t.copied));
  const { postTo } = winner;
  const recipient = [postTo?.recipient, postTo?.phone].filter(Boolean).join(' ');
  const canEdit = canAct && !winner.postedAt;
  const edit = (): void => setEditing(true);
  return (
    <>
      {postTo ? (
        <Step done title={postTo.address} detail={recipient}>
          <IconButton
            label={t.copyAddress}
            icon={Copy}
            onPress={() => copy.run(`${postTo.address}\n${recipient}`)}
          />
          {canEdit && <IconButton label={t.correctAddress} icon={Pencil} onPress={edit} />}
        </Step>
      ) : (
        <Step done={false} title={t.noAddress}>
          {canEdit && <Button label={t.enterAddress} onPress={edit} />}
        </Step>
      )}
      <FieldNote error={copy.error ? words.notCopied : undefined} />
      {editing && <AddressDialog id={id} winner={winner} onClose={() => setEditing(false)} />}
    </>
  );
}
