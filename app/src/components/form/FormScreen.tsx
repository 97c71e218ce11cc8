import type { Role } from '@einvoice/core/api/key';
import Lock from 'lucide-react-native/icons/lock';
import type { ComponentProps, ReactNode } from 'react';
import { useTexts } from '../../i18n';
import { problemTexts } from '../../i18n/problems';
import { useCan } from '../../queries/health';
import { Empty } from '../../ui';
import { Screen } from '../Screen';
import { LeaveGuard, type LeaveGuardProps } from './LeaveGuard';

interface FormScreenProps extends ComponentProps<typeof Screen>, LeaveGuardProps {
  /** The least role that may use it. A link can bring anyone here. */
  role: Role;
}

/** A screen that edits something, and asks before it loses what was entered. */
export function FormScreen({ role, unsaved, finished, ...screen }: FormScreenProps): ReactNode {
  if (!useCan(role)) return <ForbiddenScreen title={screen.title} />;
  return (
    <>
      <Screen width="narrow" {...screen} />
      <LeaveGuard title={screen.title} unsaved={unsaved} finished={finished} />
    </>
  );
}

export function ForbiddenScreen({ title }: { title: string }): ReactNode {
  const { forbidden } = useTexts(problemTexts);
  return (
    <Screen title={title}>
      <Empty icon={Lock} title={forbidden} />
    </Screen>
  );
}
