import { StackRouter, useNavigationBuilder, useTheme } from '@react-navigation/native';
import type { NativeStackNavigatorProps } from '@react-navigation/native-stack';
import type { CSSProperties, ReactNode } from 'react';
import { withBrowserHistory } from './history';

const SCREEN: CSSProperties = {
  position: 'absolute',
  inset: 0,
  display: 'flex',
  flexDirection: 'column',
};

// Unlike `display: none`, these leave a covered list its measurements and its scroll position.
const COVERED: CSSProperties = { visibility: 'hidden', contentVisibility: 'hidden' };

/** Shows the top screen. The native stack's own web view would add 40 kB for headers that we hide. */
export function Navigator(props: NativeStackNavigatorProps): ReactNode {
  const backgroundColor = useTheme().colors.background;
  const { state, descriptors, render } = useNavigationBuilder(StackRouter, {
    ...props,
    UNSTABLE_router: withBrowserHistory,
  });
  return render(
    state.routes.map(({ key }, index) => (
      <div
        key={key}
        inert={index < state.index}
        style={{ ...SCREEN, backgroundColor, ...(index < state.index && COVERED) }}
      >
        {descriptors[key]?.render()}
      </div>
    )),
  );
}
