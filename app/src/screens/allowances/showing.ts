import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useAppNavigation } from '../../navigation/routes';

/**
 * Puts the allowance in this screen's place, once there is one. It waits until the screen is in
 * front, since `replace` takes whichever screen is on top, and that may be the next sale.
 */
export function useShowAllowance(id: string | undefined): void {
  const navigation = useAppNavigation();
  const focused = useIsFocused();
  useEffect(() => {
    if (id && focused) navigation.replace('Allowance', { id });
  }, [id, focused, navigation]);
}
