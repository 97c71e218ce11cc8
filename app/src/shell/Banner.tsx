import type { ReactNode } from 'react';
import { Icon, Row, space, Text, TONES, useColors, type Glyph, type Tone } from '../ui';

interface BannerProps {
  role: 'banner' | 'status';
  tone: Tone;
  icon: Glyph;
  name: string;
  note?: string;
  /** A button, at the right. */
  children?: ReactNode;
}

/** A strip above every screen. */
export function Banner({ role, tone, icon, name, note, children }: BannerProps): ReactNode {
  const { color, wash } = TONES[tone];
  const backgroundColor = useColors()[wash];
  return (
    <Row role={role} style={{ backgroundColor, paddingLeft: space.lg, paddingRight: space.sm }}>
      <Row wrap grow style={{ rowGap: 0, paddingVertical: space.xs }}>
        <Icon glyph={icon} color={color} size={16} />
        <Text size="caption" color={color} bold>
          {name}
        </Text>
        {note ? (
          <Text size="caption" color={color}>
            {note}
          </Text>
        ) : null}
      </Row>
      {children}
    </Row>
  );
}
