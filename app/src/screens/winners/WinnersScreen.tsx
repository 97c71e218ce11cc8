import { WINNER_TASKS, type WinnerTask } from '@einvoice/core/api/winner';
import { isPeriod } from '@einvoice/core/period';
import Check from 'lucide-react-native/icons/check';
import { useEffect, type ReactNode } from 'react';
import { usePeriodOptions } from '../../components/period-options';
import { PrintWaiting } from '../../components/prints/PrintWaiting';
import { Screen } from '../../components/Screen';
import { useTexts, useWords } from '../../i18n';
import type { Routes, ScreenProps } from '../../navigation/routes';
import { useAlerts } from '../../queries/alerts';
import { useCan } from '../../queries/health';
import { useDraw, useLatestLottery, useWinners } from '../../queries/winners';
import { Button, Empty, FieldNote, Loaded, PagedList, Row, Rule, Select, Stack } from '../../ui';
import { ListColumn } from '../../ui/ListColumn';
import { Awaiting } from '../../ui/states';
import { DrawSummary } from './DrawSummary';
import { NoWinners } from './NoWinners';
import { texts } from './texts';
import { UnreadableList } from './UnreadableList';
import { UploadList } from './UploadList';
import { WinnerRow } from './WinnerRow';

export function WinnersScreen({ route, navigation }: ScreenProps<'Winners'>): ReactNode {
  const words = useWords();
  const isAdmin = useCan('admin');
  const latest = useLatestLottery();
  const asked = route.params?.period ?? '';
  const period = isPeriod(asked) ? asked : latest.data;
  const task = WINNER_TASKS.find((each) => each === route.params?.task);
  const upload = <UploadList onRead={(period) => navigation.replaceParams({ period })} />;
  return (
    <Screen title={words.destination.Winners} scroll={false} actions={isAdmin && upload}>
      {period ? (
        <Lottery period={period} task={task} onChange={navigation.setParams} />
      ) : (
        <Awaiting query={latest} />
      )}
    </Screen>
  );
}

interface LotteryProps {
  period: string;
  task: WinnerTask | undefined;
  onChange: (choice: Routes['Winners']) => void;
}

function Lottery({ period, task, onChange }: LotteryProps): ReactNode {
  const t = useTexts(texts);
  const periods = usePeriodOptions();
  const draw = useDraw(period);
  const winners = useWinners({ period, task });
  const unreadable = useAlerts().data?.find(({ kind }) => kind === 'winner_list_unreadable');
  // A long list is polled less often than the draw's counts, and must not lag behind them.
  const { refetch } = winners;
  useEffect(() => void refetch({ cancelRefetch: false }), [draw.data, refetch]);

  const header = (
    <>
      <Stack padding="lg">
        <Row wrap justify="space-between">
          <Select
            filter
            label={t.period}
            options={periods}
            value={period}
            onChange={(period) => onChange({ period, task: undefined })}
          />
          <FieldNote hint={draw.data && t.drawnOn(draw.data.drawnOn)} />
        </Row>
        {unreadable?.subject && <UnreadableList file={unreadable.subject} />}
        {draw.data && (
          <DrawSummary draw={draw.data} task={task} onTask={(task) => onChange({ period, task })} />
        )}
        <PrintWaiting of="winners" />
      </Stack>
      <Rule />
    </>
  );
  const empty =
    task && draw.data?.winners ? (
      <Empty icon={Check} title={t.allDone[task]}>
        <Button label={t.showAll} onPress={() => onChange({ task: undefined })} />
      </Empty>
    ) : (
      <Loaded query={draw}>{(drawn) => <NoWinners draw={drawn} />}</Loaded>
    );

  return (
    <ListColumn>
      <PagedList
        query={winners}
        header={header}
        keyOf={({ number }) => number}
        renderItem={(winner) => <WinnerRow key={winner.number} winner={winner} />}
        empty={empty}
      />
    </ListColumn>
  );
}
