import {
  StackActions,
  useIsFocused,
  usePreventRemove,
  useRoute,
  type NavigationAction,
} from '@react-navigation/native';
import { useEffect, useState, type ReactNode } from 'react';
import { useAppNavigation } from '../../navigation/routes';
import { useDevice } from '../../state';
import { useLock } from '../../state/lock';
import { Covered } from '../../ui';
import { DiscardDialog } from './DiscardDialog';
import { noteUnsaved } from './unsaved';

export interface LeaveGuardProps {
  /** The form's. */
  title: string;
  unsaved?: boolean;
  /** Closes the screen, with no question. */
  finished: boolean;
}

/** Asks before a form's screen closes with entries that are not saved. */
export function LeaveGuard({ title, unsaved = false, finished }: LeaveGuardProps): ReactNode {
  const navigation = useAppNavigation();
  const { name, params } = useRoute();
  const locked = useLock((lock) => lock.locked);
  const [leaving, setLeaving] = useState<NavigationAction | null>(null);
  const active = unsaved && !finished;
  usePreventRemove(active, ({ data }) => setLeaving(data.action));
  useEffect(() => (active ? noteUnsaved(title) : undefined), [active, title]);
  const { askBeforeUnload } = useDevice();
  useEffect(() => askBeforeUnload(() => active), [askBeforeUnload, active]);

  const focused = useIsFocused();
  useEffect(() => {
    if (finished && focused) navigation.pop();
  }, [finished, focused, navigation]);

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
