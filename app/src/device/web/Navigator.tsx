import { StackRouter, useNavigationBuilder, useTheme } from '@react-navigation/native';
import type { NativeStackNavigatorProps } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { withBrowserHistory } from './history';

/** Shows the top screen. The native stack's own web view would add 40 kB for headers that we hide. */
export function Navigator(props: NativeStackNavigatorProps): ReactNode {
  const backgroundColor = useTheme().colors.background;
  const { state, descriptors, render } = useNavigationBuilder(StackRouter, {
    ...props,
    UNSTABLE_router: withBrowserHistory,
  });
  return render(
    state.routes.map(({ key }, index) => (
      <View
        key={key}
        style={[
          StyleSheet.absoluteFill,
          { backgroundColor, display: index === state.index ? 'flex' : 'none' },
        ]}
      >
        {descriptors[key]?.render()}
      </View>
    )),
  );
}
