import { roleAllows } from '@einvoice/core/api/key';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { Screen } from '../../components/Screen';
import { useTexts, useWords } from '../../i18n';
import { useAlerts } from '../../queries/alerts';
import { useHealth } from '../../queries/health';
import {
  Card,
  Figure,
  formatTime,
  Heading,
  Icon,
  Loaded,
  Notice,
  space,
  Stack,
  Text,
} from '../../ui';
import { AlertCard } from './AlertCard';
import { placeOf, roleFor } from './places';
import { texts } from './texts';

export function AlertsScreen(): ReactNode {
  const t = useTexts(texts);
  const words = useWords();
  const query = useAlerts();
  const { role } = useHealth();
  return (
    <Screen title={words.destination.Alerts} width="narrow" onRefresh={query.refetch}>
      <Loaded query={query}>
        {(alerts) => {
          // An old all-clear says nothing about a server that no longer answers.
          if (alerts.length === 0) return !query.error && <AllClear />;
          const forOthers = alerts.filter((alert) => !roleAllows(role, roleFor(alert)));
          return (
            <>
              {forOthers.length > 0 && (
                <Notice text={forOthers.length === alerts.length ? t.tellAdmin : t.someNeedAdmin} />
              )}
              {alerts.map((alert) => (
                <AlertCard key={alert.id} alert={alert} place={placeOf(alert, alerts)} />
              ))}
              <Text
                size="caption"
                color="faded"
                align="center"
                style={{ marginHorizontal: space.lg }}
              >
                {alerts.some(({ difference }) => difference) ? t.othersClear : t.clearsItself}
              </Text>
            </>
          );
        }}
      </Loaded>
    </Screen>
  );
}

function AllClear(): ReactNode {
  const t = useTexts(texts);
  const { serverTime } = useHealth();
  return (
    <Card>
      <Stack align="center" padding="xl">
        <Icon glyph={CircleCheck} color="good" size={56} />
        <Heading size="title">{t.allClear}</Heading>
        <Text color="faded" align="center">
          {t.allClearText}
        </Text>
        <Figure size="caption" color="faded">
          {t.checkedAt(formatTime(serverTime))}
        </Figure>
      </Stack>
    </Card>
  );
}
