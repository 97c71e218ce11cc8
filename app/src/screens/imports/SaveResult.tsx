import type { ImportSummary } from '@einvoice/core/api/import';
import Download from 'lucide-react-native/icons/download';
import type { ReactNode } from 'react';
import { useSaveResult } from '../../queries/imports';
import { Button, ErrorNotice } from '../../ui';
import type { ButtonProps } from '../../ui/Button';

type SaveResultProps = Pick<ButtonProps, 'kind' | 'label'> & { found: ImportSummary };

export function SaveResult({ found, ...button }: SaveResultProps): ReactNode {
  const save = useSaveResult(found);
  return (
    <>
      <ErrorNotice error={save.error} />
      <Button icon={Download} busy={save.busy} onPress={save.run} {...button} />
    </>
  );
}
