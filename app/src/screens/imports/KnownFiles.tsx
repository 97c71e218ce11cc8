import { MAX_ORDER_FILE_MEGABYTES, MAX_ORDER_ROWS } from '@einvoice/core/imports/limits';
import Download from 'lucide-react-native/icons/download';
import type { ReactNode } from 'react';
import { useTexts } from '../../i18n';
import { useSaveTemplate } from '../../queries/imports';
import { Button, ErrorNotice, FieldLabel, FieldNote, Fold, Stack, Text, useLayout } from '../../ui';
import { texts } from './texts';

/** Folded on a phone, where it would push the earlier imports out of view every evening. */
export function KnownFiles(): ReactNode {
  const t = useTexts(texts);
  const template = useSaveTemplate();
  return (
    <Fold label={t.whichFiles} reveal={useLayout() !== 'phone'}>
      {t.sources.map(({ name, files }) => (
        <Stack key={name} gap="none">
          <FieldLabel>{name}</FieldLabel>
          <Text>{files}</Text>
        </Stack>
      ))}
      <Button icon={Download} label={t.template} busy={template.busy} onPress={template.run} />
      <ErrorNotice error={template.error} />
      <FieldNote hint={t.limits(MAX_ORDER_ROWS, MAX_ORDER_FILE_MEGABYTES)} />
    </Fold>
  );
}
