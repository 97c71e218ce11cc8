import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { NoAnswer } from '../backend/errors';
import { useLoadedErrorText } from '../i18n';
import { Icon, type Glyph } from './Icon';
import { Row, Stack } from './Stack';
import { Text } from './Text';
import { space, TONES, useColors, type Tone } from './theme';

const ICONS: Record<Tone, Glyph> = {
  plain: Info,
  good: Check,
  warn: CircleAlert,
  bad: TriangleAlert,
};

interface NoticeProps {
  tone?: Tone;
  icon?: Glyph;
  title?: string;
  text?: string;
  /** Buttons, under the text. */
  children?: ReactNode;
}

export function Notice({ tone = 'plain', icon, title, text, children }: NoticeProps): ReactNode {
  const colors = useColors();
  const { color, wash } = TONES[tone];
  return (
    <Row
      role={tone === 'bad' ? 'alert' : 'status'}
      padding="md"
      align="flex-start"
      style={{ backgroundColor: colors[wash] }}
    >
      <View style={{ paddingTop: 2 }}>
        <Icon glyph={icon ?? ICONS[tone]} color={color} />
      </View>
      <Stack gap="xs" grow>
        {title ? (
          <Text color={color} bold>
            {title}
          </Text>
        ) : null}
        {text ? <Text color={title ? 'ink' : color}>{text}</Text> : null}
        {children ? (
          <Row wrap style={{ marginTop: space.xs }}>
            {children}
          </Row>
        ) : null}
      </Stack>
    </Row>
  );
}

const isNoFailure = (error: unknown): boolean =>
  error instanceof NoAnswer && error.reason === 'unknown_outcome';

/** Draws nothing while there is no error. */
export function ErrorNotice({
  error,
  children,
}: {
  error: unknown;
  children?: ReactNode;
}): ReactNode {
  const text = useLoadedErrorText(error);
  if (!error) return null;
  return (
    <Notice tone={isNoFailure(error) ? 'warn' : 'bad'} text={text}>
      {children}
    </Notice>
  );
}
