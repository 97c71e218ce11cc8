import type { RowError } from '@einvoice/core/api/order-file';
import { describeRowError } from '@einvoice/core/imports/row-errors';
import type { ReactNode } from 'react';
import { useLanguage, useTexts } from '../../i18n';
import { useAppNavigation } from '../../navigation/routes';
import { Notice, Text } from '../../ui';
import { ChooseFile } from './ChooseFile';
import { texts } from './texts';

export function Unreadable({ errors }: { errors: RowError[] }): ReactNode {
  const t = useTexts(texts);
  const language = useLanguage();
  const navigation = useAppNavigation();
  const causes = errors.map((error) => describeRowError(error, language));
  return (
    <>
      <Notice tone="bad" title={t.nothingIssued} text={causes.join('\n')} />
      <Text>{t.afterFailure}</Text>
      <ChooseFile
        kind="main"
        label={t.chooseAnother}
        onUploaded={(id) => navigation.replace('Import', { id })}
      />
    </>
  );
}
