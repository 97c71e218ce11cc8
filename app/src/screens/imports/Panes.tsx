import type { ReactNode } from 'react';
import { Scrolling } from '../../components/Screen';
import { space, Split, Stack, useLayout, useTheme } from '../../ui';
import { Footer } from '../../ui/Footer';

interface PanesProps {
  /** Its header is null where the cards stand beside it. */
  list: (header: ReactNode) => ReactNode;
  footer?: ReactNode;
  children: ReactNode;
}

/** Cards beside a long list. On a phone they lead it, and scroll away with it. */
export function Panes({ list, footer, children }: PanesProps): ReactNode {
  const { fills } = useTheme();
  const phone = useLayout() === 'phone';
  const cards = <Stack style={[fills.ground, { paddingBottom: space.md }]}>{children}</Stack>;
  const first = (
    <>
      {phone ? list(cards) : <Scrolling>{cards}</Scrolling>}
      {footer ? (
        <Footer>
          <Stack gap="sm">{footer}</Stack>
        </Footer>
      ) : null}
    </>
  );
  return <Split list={first} detail={list(null)} />;
}
