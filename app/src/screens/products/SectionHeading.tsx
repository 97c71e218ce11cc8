import type { ReactNode } from 'react';
import { Heading, space } from '../../ui';

/** Stands over the first row of a list's section. */
export function SectionHeading({ children }: { children: string }): ReactNode {
  return <Heading style={{ padding: space.lg, paddingBottom: space.xs }}>{children}</Heading>;
}
