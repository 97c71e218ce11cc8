import { useEffect, useState, type ComponentType, type ReactNode } from 'react';
import { Loading } from '../ui';

/**
 * A component whose code is loaded when it is first shown. `React.lazy` would hold its spinner for
 * 300 ms even when the code is at hand, and a cashier's first keys would go nowhere.
 */
export function onDemand<Props extends object>(
  load: () => Promise<ComponentType<Props>>,
  meanwhile: ReactNode = <Loading />,
): ComponentType<Props> {
  let loaded: { Component?: ComponentType<Props>; error?: Error } = {};
  const loadOnce = async (): Promise<typeof loaded> =>
    loaded.Component ? loaded : (loaded = { Component: await load() });

  return function OnDemand(props: Props): ReactNode {
    const [{ Component, error }, setOutcome] = useState(loaded);
    useEffect(() => void loadOnce().then(setOutcome, (error: Error) => setOutcome({ error })), []);
    if (error) throw error;
    return Component ? <Component {...props} /> : meanwhile;
  };
}
