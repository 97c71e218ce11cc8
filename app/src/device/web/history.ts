import type {
  NavigationAction,
  ParamListBase,
  Router,
  StackNavigationState,
} from '@react-navigation/native';

type Stack = StackNavigationState<ParamListBase>;

/** The stack as it stood at each of the browser's entries, ending with the present one. */
const historyOf = ({ history, routes }: Stack): Stack['routes'][] =>
  (history as Stack['routes'][] | undefined) ?? routes.map((_, top) => routes.slice(0, top + 1));

/**
 * The menu returns to an open screen by popping the stack, which React Navigation would mirror by
 * rewinding the browser. It follows a state's `history` instead where there is one, so this router
 * keeps one, in which every visit is a step forward.
 */
export function withBrowserHistory<State extends Stack, Action extends NavigationAction>(
  stack: Router<State, Action>,
): Partial<Router<State, Action>> {
  return {
    getStateForAction(state, action, options) {
      const history = historyOf(state);
      const former = history.at(-2);
      if (action.type === 'GO_BACK' && former) {
        return {
          ...state,
          routes: former,
          index: former.length - 1,
          history: history.slice(0, -1),
        };
      }

      const next = stack.getStateForAction(state, action, options);
      if (next?.stale !== false || action.type === 'RESET') return next;
      const moved = next.index - state.index;
      const steps = action.type === 'NAVIGATE' && moved < 0 ? 1 : moved;
      return { ...next, history: [...history.slice(0, history.length - 1 + steps), next.routes] };
    },

    // The screens of a session that has ended are not there to go back to.
    getStateForRouteNamesChange: (state, options) => ({
      ...stack.getStateForRouteNamesChange(state, options),
      history: undefined,
    }),
  };
}
