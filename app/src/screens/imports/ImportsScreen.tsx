import { KEPT_DAYS } from '@einvoice/core/imports/limits';
import type { ReactNode } from 'react';
import { Screen } from '../../components/Screen';
import { useTexts, useWords } from '../../i18n';
import { DESTINATION_ICONS } from '../../navigation/icons';
import type { ScreenProps } from '../../navigation/routes';
import { useImports } from '../../queries/imports';
import { Card, Empty, Heading, PagedList, Rule, Stack, Text } from '../../ui';
import { ChooseFile } from './ChooseFile';
import { ImportRow } from './ImportRow';
import { KnownFiles } from './KnownFiles';
import { Panes } from './Panes';
import { texts } from './texts';

export function ImportsScreen({ navigation }: ScreenProps<'Imports'>): ReactNode {
  const t = useTexts(texts);
  const words = useWords();
  const imports = useImports();
  const open = (id: string): void => navigation.navigate('Import', { id });

  const list = (cards: ReactNode): ReactNode => (
    <PagedList
      query={imports}
      header={
        <>
          {cards}
          <Stack padding="lg">
            <Heading>{t.earlier}</Heading>
          </Stack>
          <Rule />
        </>
      }
      keyOf={({ id }) => id}
      renderItem={(found) => <ImportRow found={found} onPress={() => open(found.id)} />}
      empty={<Empty icon={DESTINATION_ICONS.Imports} title={t.none} text={t.kept(KEPT_DAYS)} />}
    />
  );
  return (
    <Screen title={words.destination.Imports} scroll={false} onRefresh={imports.refetch}>
      <Panes list={list}>
        <Card>
          <Text>{t.purpose}</Text>
          <ChooseFile kind="main" label={t.choose} onUploaded={open} />
          <KnownFiles />
        </Card>
      </Panes>
    </Screen>
  );
}
