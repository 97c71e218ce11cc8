import type { ReactNode } from 'react';
import { Screen } from '../../components/Screen';
import { WinnerCard } from '../../components/winners/WinnerCard';
import { useWords } from '../../i18n';
import type { ScreenProps } from '../../navigation/routes';
import { useWinners } from '../../queries/winners';
import { Loaded } from '../../ui';

export function WinnersScreen({ route }: ScreenProps<'Winners'>): ReactNode {
  return (
    <Screen title={useWords().destination.Winners}>
      <Loaded query={useWinners({ period: route.params?.period })}>
        {(winners) => winners.map((winner) => <WinnerCard key={winner.number} winner={winner} />)}
      </Loaded>
    </Screen>
  );
}
