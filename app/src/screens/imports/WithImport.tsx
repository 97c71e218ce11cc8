import type { Import } from '@einvoice/core/api/import';
import { KEPT_DAYS } from '@einvoice/core/imports/limits';
import { Fragment, type ReactNode } from 'react';
import { LoadingScreen, Screen } from '../../components/Screen';
import { useTexts, useWords } from '../../i18n';
import { DESTINATION_ICONS } from '../../navigation/icons';
import { useImport } from '../../queries/imports';
import { useLastRead } from '../../queries/last-read';
import { Empty, ErrorNotice } from '../../ui';
import { texts } from './texts';

interface WithImportProps {
  id: string;
  children: (found: Import) => ReactNode;
}

/** Draws a screen once its import has been read, and says so while its figures may be old. */
export function WithImport({ id, children }: WithImportProps): ReactNode {
  const t = useTexts(texts);
  const title = useWords().destination.Imports;
  const query = useImport(id);
  const found = useLastRead(id, query.data);
  if (found === undefined) return <LoadingScreen title={title} query={query} />;
  if (found === null) {
    return (
      <Screen title={title}>
        <Empty icon={DESTINATION_ICONS.Imports} title={t.gone} text={t.kept(KEPT_DAYS)} />
      </Screen>
    );
  }
  return (
    <Fragment key={id}>
      {children(found)}
      <ErrorNotice error={query.error} />
    </Fragment>
  );
}
