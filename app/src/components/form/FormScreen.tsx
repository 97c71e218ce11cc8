import type { Role } from '@einvoice/core/api/key';
import {
  StackActions,
  useIsFocused,
  usePreventRemove,
  useRoute,
  type NavigationAction,
} from '@react-navigation/native';
import Lock from 'lucide-react-native/icons/lock';
import { useEffect, useState, type ComponentProps, type ReactNode } from 'react';
import { useTexts } from '../../i18n';
import { problemTexts } from '../../i18n/problems';
import { useAppNavigation } from '../../navigation/routes';
import { useCan } from '../../queries/health';
import { useLock } from '../../state/lock';
import { Covered, Empty } from '../../ui';
import { Screen } from '../Screen';
import { DiscardDialog } from './DiscardDialog';

interface FormScreenProps extends ComponentProps<typeof Screen> {
  /** The least role that may use it. A link can bring anyone here. */
  role: Role;
  unsaved?: boolean;
  /** Closes the screen, with no question. */
  finished: boolean;
}

/** A screen that edits something, and asks before it loses what was entered. */
export function FormScreen({
  role,
  unsaved = false,
  finished,
  ...screen
}: FormScreenProps): ReactNode {
  const { forbidden } = useTexts(problemTexts);
  const navigation = useAppNavigation();
  const focused = useIsFocused();
  useEffect(() => {
    if (finished && focused) navigation.pop();
  }, [finished, focused, navigation]);

  if (!useCan(role)) {
    return (
      <Screen title={screen.title}>
        <Empty icon={Lock} title={forbidden} />
      </Screen>
    );
  }
  return (
    <>
      <Screen width="narrow" {...screen} />
      <LeaveGuard title={screen.title} active={unsaved && !finished} />
    </>
  );
}

function LeaveGuard({ title, active }: { title: string; active: boolean }): ReactNode {
  const navigation = useAppNavigation();
  const { name, params } = useRoute();
  const locked = useLock((lock) => lock.locked);
  const [leaving, setLeaving] = useState<NavigationAction | null>(null);
  usePreventRemove(active, ({ data }) => setLeaving(data.action));
  if (!leaving || !active) return null;

  function stay(): void {
    setLeaving(null);
    if (!navigation.isFocused()) navigation.dispatch(StackActions.popTo(name, params));
  }

  const discard = (): void => {
    setLeaving(null);
    navigation.dispatch(leaving);
  };
  // The menu can put a screen over the form, and later close both. It asks then too.
  return (
    <Covered value={locked}>
      <DiscardDialog title={title} onDiscard={discard} onKeep={stay} />
    </Covered>
  );
}
