import { originOf, pathOf } from '@einvoice/core/connection';
import type { ReactNode } from 'react';
import { NoAnswer } from '../../backend/errors';
import { useErrorText, useTexts } from '../../i18n';
import { useDevice } from '../../state';
import { ErrorNotice, Notice } from '../../ui';
import { texts } from './texts';

interface TestFailureProps {
  error: unknown;
  /** The address that was tested. */
  serverUrl: string;
}

export function TestFailure({ error, serverUrl }: TestFailureProps): ReactNode {
  const t = useTexts(texts);
  const errorText = useErrorText();
  const { suggestedServerUrl: servedFrom } = useDevice();
  if (!(error instanceof NoAnswer)) return <ErrorNotice error={error} />;

  const origin = originOf(serverUrl);
  const cures: Partial<Record<NoAnswer['reason'], string>> = {
    // A browser does not say whether the network, the certificate or its own rule on origins failed.
    unreachable:
      servedFrom && servedFrom !== origin ? t.otherOrigin(servedFrom, origin) : t.unreachable,
    not_our_server: pathOf(serverUrl) && t.withoutPath(origin),
  };
  return <Notice tone="bad" title={errorText(error)} text={cures[error.reason]} />;
}
