import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { Rule } from './Rule';
import { Row, Stack } from './Stack';
import { Heading } from './Text';
import { sizes, space, useColors } from './theme';

interface CardProps {
  title?: string;
  /** Beside the title. */
  aside?: ReactNode;
  /** For `ListRow`s: they run from edge to edge, with rules between them. */
  rows?: boolean;
  /** The invoice's zigzag lower edge. */
  torn?: boolean;
  children: ReactNode;
}

/** A section of a screen, on paper. */
export function Card({ title, aside, rows, torn, children }: CardProps): ReactNode {
  const colors = useColors();
  return (
    <View>
      <View style={{ backgroundColor: colors.paper }}>
        {title !== undefined && (
          <Row wrap justify="space-between" style={{ padding: space.lg, paddingBottom: 0 }}>
            <Heading>{title}</Heading>
            {aside}
          </Row>
        )}
        {rows ? <Ruled>{children}</Ruled> : <Stack padding="lg">{children}</Stack>}
      </View>
      {torn && <TornEdge />}
    </View>
  );
}

/** Puts a dashed rule between its children. */
export function Ruled({ children }: { children: ReactNode }): ReactNode {
  return Children.toArray(children).map((child, index) => (
    <Fragment key={isValidElement(child) ? child.key : index}>
      {index > 0 && <Rule />}
      {child}
    </Fragment>
  ));
}

const TOOTH = 8;
const ZIGZAG = `M0 0${` l${TOOTH} ${TOOTH} l${TOOTH} -${TOOTH}`.repeat(sizes.wide / TOOTH / 2)}z`;

function TornEdge(): ReactNode {
  const colors = useColors();
  return (
    <Svg aria-hidden width="100%" height={TOOTH}>
      <Path d={ZIGZAG} fill={colors.paper} />
    </Svg>
  );
}
