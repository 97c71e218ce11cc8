import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Rule } from './Rule';
import { Stack } from './Stack';
import { sizes, useLayout, useTheme } from './theme';

interface ListColumnProps {
  /** Stays in view above the list, such as its search field. */
  tools?: ReactNode;
  children: ReactNode;
}

/** Holds a list that has nothing beside it to the width of a form. */
export function ListColumn({ tools, children }: ListColumnProps): ReactNode {
  const { fills } = useTheme();
  const phone = useLayout() === 'phone';
  return (
    <Stack gap="none" grow style={[!phone && styles.column, fills.paper]}>
      {tools ? (
        <>
          <Stack padding="lg">{tools}</Stack>
          <Rule />
        </>
      ) : null}
      {children}
    </Stack>
  );
}

const styles = StyleSheet.create({
  column: { width: '100%', maxWidth: sizes.narrow, alignSelf: 'center' },
});
