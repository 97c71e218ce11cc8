import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { useLoadedErrorText, useWords } from '../i18n';
import { Button } from './Button';
import { Icon, type Glyph } from './Icon';
import { ErrorNotice } from './Notice';
import { Stack } from './Stack';
import { Text } from './Text';
import { sizes, useColors } from './theme';

export function Loading(): ReactNode {
  const colors = useColors();
  const words = useWords();
  return (
    <Stack padding="xxl" justify="center" style={{ flexGrow: 1 }}>
      <ActivityIndicator aria-label={words.loading} color={colors.faded} />
    </Stack>
  );
}

interface EmptyProps {
  icon: Glyph;
  title: string;
  text?: string;
  /** The button for what to do next. */
  children?: ReactNode;
}

export function Empty({ icon, title, text, children }: EmptyProps): ReactNode {
  return (
    <Stack padding="xxl" gap="lg" align="center" justify="center" style={{ flexGrow: 1 }}>
      <Icon glyph={icon} color="faded" size={40} />
      <Stack gap="xs" style={{ maxWidth: sizes.dialog }}>
        <Text size="heading" align="center">
          {title}
        </Text>
        {text ? (
          <Text color="faded" align="center">
            {text}
          </Text>
        ) : null}
      </Stack>
      {children}
    </Stack>
  );
}

export function Failed({ error, onRetry }: { error: unknown; onRetry: () => void }): ReactNode {
  const words = useWords();
  const text = useLoadedErrorText(error) ?? '';

  return (
    <Empty icon={TriangleAlert} title={text}>
      <Button label={words.tryAgain} onPress={onRetry} />
    </Empty>
  );
}

interface Query<Data> {
  data: Data | undefined;
  error: unknown;
  refetch: () => unknown;
}

/** A query that has no data yet: a spinner, or why it failed. */
export function Awaiting({ query: { error, refetch } }: { query: Query<unknown> }): ReactNode {
  return error ? <Failed error={error} onRetry={refetch} /> : <Loading />;
}

interface LoadedProps<Data> {
  query: Query<Data>;
  children: (data: Data) => ReactNode;
}

/** A query's loading and error states. If a refresh fails, the last data stays under a notice. */
export function Loaded<Data>({ query, children }: LoadedProps<Data>): ReactNode {
  const { data, error } = query;
  if (data === undefined) return <Awaiting query={query} />;
  return (
    <>
      <ErrorNotice error={error} />
      {children(data)}
    </>
  );
}
