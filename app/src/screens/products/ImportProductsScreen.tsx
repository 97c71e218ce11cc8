import Download from 'lucide-react-native/icons/download';
import FileUp from 'lucide-react-native/icons/file-up';
import { useState, type ReactNode } from 'react';
import { FormScreen } from '../../components/form/FormScreen';
import { useTexts, useWords } from '../../i18n';
import type { ScreenProps } from '../../navigation/routes';
import { usePickLabel } from '../../queries/pick-file';
import {
  useExportProducts,
  useImportProducts,
  usePreviewImport,
  type ImportPreview,
} from '../../queries/product-edits';
import { useMenu } from '../../queries/products';
import { Button, Card, ErrorNotice, ListRow, Row, Text, toast } from '../../ui';
import { importTexts } from './import-texts';
import { ImportChanges } from './ImportChanges';
import { ImportFaults } from './ImportFaults';
import { texts } from './texts';

export function ImportProductsScreen({ navigation }: ScreenProps<'ImportProducts'>): ReactNode {
  const t = useTexts(importTexts);
  const { importOrExport, fromSold } = useTexts(texts);
  const words = useWords();
  const isEmpty = useMenu().data?.length === 0;
  const [preview, setPreview] = useState<ImportPreview | null>(null);
  const [finished, setFinished] = useState(false);
  const pickLabel = usePickLabel(t.choose);
  const choose = usePreviewImport(setPreview);
  const download = useExportProducts();
  const confirm = useImportProducts(() => {
    toast(t.imported);
    setFinished(true);
  });
  const screen = { role: 'admin', title: importOrExport, finished } as const;

  function cancel(): void {
    confirm.reset();
    setPreview(null);
  }

  if (preview) {
    const count = preview.added.length + preview.changed.length;
    const footer = (
      <>
        <ErrorNotice error={confirm.error} />
        <Row wrap align="stretch">
          <Button grow label={words.cancel} disabled={confirm.busy} onPress={cancel} />
          {count > 0 && (
            <Button
              grow
              kind="main"
              label={t.import(count)}
              busy={confirm.busy}
              onPress={() => confirm.run(preview.file)}
            />
          )}
        </Row>
      </>
    );
    return (
      <FormScreen {...screen} subtitle={preview.file.name} scroll={false} footer={footer}>
        <ImportChanges preview={preview} />
      </FormScreen>
    );
  }

  return (
    <FormScreen
      {...screen}
      footer={
        <Button
          kind="main"
          icon={FileUp}
          label={pickLabel}
          busy={choose.busy}
          onPress={choose.run}
        />
      }
    >
      <ImportFaults error={choose.error} />
      <Card title={t.sheet}>
        <Text>{t.how}</Text>
        <Text color="faded">{t.effect}</Text>
        <Button
          icon={Download}
          label={isEmpty ? t.template : t.export}
          busy={download.busy}
          onPress={download.run}
        />
        <ErrorNotice error={download.error} />
      </Card>
      <Card rows>
        <ListRow
          chevron
          title={fromSold}
          detail={t.fromSoldHint}
          onPress={() => navigation.replace('SoldProducts')}
        />
      </Card>
    </FormScreen>
  );
}
