import { DRAFT_STATES, type DraftQuery } from '@einvoice/core/api/draft';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState, type ReactNode } from 'react';
import { Screen } from '../../components/Screen';
import { useTexts, useWords } from '../../i18n';
import { useSettled } from '../../keyboard/settled';
import { DESTINATION_ICONS } from '../../navigation/icons';
import type { ScreenProps } from '../../navigation/routes';
import { useDrafts } from '../../queries/drafts';
import {
  Button,
  Empty,
  Field,
  optionsOf,
  PagedList,
  Row,
  Rule,
  Segmented,
  Split,
  Stack,
  ToggleChip,
  useLayout,
  useTheme,
} from '../../ui';
import { DraftDetail } from './DraftDetail';
import { DraftRow } from './DraftRow';
import { texts } from './texts';

export function DraftsScreen({ route, navigation }: ScreenProps<'Drafts'>): ReactNode {
  const t = useTexts(texts);
  const words = useWords();
  const { fills } = useTheme();
  const phone = useLayout() === 'phone';
  const { state = 'held', failed, selected } = route.params ?? {};
  const [typed, setTyped] = useState('');
  const orderId = useSettled(typed.trim());
  // An order is found whatever has become of its draft.
  const filter: DraftQuery = orderId ? { orderId } : { state, failed };
  const query = useDrafts(filter);

  const open = (id: string): void =>
    phone ? navigation.navigate('Draft', { id }) : navigation.setParams({ selected: id });

  const empty = orderId ? (
    <Empty icon={SearchX} title={t.noMatch} text={t.noMatchHint}>
      <Button label={t.clearSearch} onPress={() => setTyped('')} />
    </Empty>
  ) : (
    <Empty
      icon={DESTINATION_ICONS.Drafts}
      title={failed ? t.noneFailed : t.none[state]}
      text={t.noneHint}
    />
  );
  const list = (
    <Screen title={words.destination.Drafts} scroll={false} onRefresh={query.refetch}>
      <Stack gap="sm" padding="lg" style={fills.paper}>
        <Field
          hideLabel
          label={t.search}
          placeholder={t.search}
          keypad="search"
          value={typed}
          onChangeText={setTyped}
        />
        {!orderId && (
          <Segmented
            hideLabel
            label={t.show}
            options={optionsOf(DRAFT_STATES, t.states)}
            value={state}
            onChange={(state) => navigation.setParams({ state, failed: undefined })}
          />
        )}
        {!orderId && failed && (
          <Row>
            <ToggleChip
              label={t.onlyFailed}
              value
              onChange={(failed) => navigation.setParams({ failed })}
            />
          </Row>
        )}
      </Stack>
      <Rule />
      <PagedList
        key={JSON.stringify(filter)}
        query={query}
        keyOf={({ id }) => id}
        renderItem={(draft) => (
          <DraftRow
            draft={draft}
            selected={!phone && draft.id === selected}
            onPress={() => open(draft.id)}
          />
        )}
        empty={empty}
      />
    </Screen>
  );
  const detail = selected ? (
    <DraftDetail pane key={selected} id={selected} />
  ) : (
    Boolean(query.data?.length) && <Empty icon={DESTINATION_ICONS.Drafts} title={t.choose} />
  );
  return <Split list={list} detail={detail} />;
}
