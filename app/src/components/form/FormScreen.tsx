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
import { defineTexts, useTexts } from '../../i18n';
import { problemTexts } from '../../i18n/problems';
import { useAppNavigation } from '../../navigation/routes';
import { useCan } from '../../queries/health';
import { useLock } from '../../state/lock';
import { Button, Covered, Dialog, Empty, Text } from '../../ui';
import { Screen } from '../Screen';

const texts = defineTexts({
  en: {
    question: 'Discard your changes?',
    unsaved: (title: string) => `What you entered under “${title}” has not been saved.`,
    keep: 'Keep editing',
    discard: 'Discard',
  },
  zh: {
    question: '要放棄變更嗎？',
    unsaved: (title) => `「${title}」的內容還沒有儲存。`,
    keep: '繼續編輯',
    discard: '放棄',
  },
});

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
  const t = useTexts(texts);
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

  const actions = (
    <>
      <Button
        grow
        destructive
        label={t.discard}
        onPress={() => {
          setLeaving(null);
          navigation.dispatch(leaving);
        }}
      />
      <Button grow kind="main" label={t.keep} onPress={stay} />
    </>
  );
  // The menu can put a screen over the form, and later close both. It asks then too.
  return (
    <Covered value={locked}>
      <Dialog title={t.question} onClose={stay} actions={actions}>
        <Text>{t.unsaved(title)}</Text>
      </Dialog>
    </Covered>
  );
}
