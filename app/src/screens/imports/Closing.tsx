import { useFocusEffect } from '@react-navigation/native';
import { useCallback, type ReactNode } from 'react';
import { useAppNavigation } from '../../navigation/routes';

/** Takes the place of a screen that has nothing left to show, and closes it with no question. */
export function Closing(): ReactNode {
  const navigation = useAppNavigation();
  useFocusEffect(useCallback(() => navigation.pop(), [navigation]));
  return null;
}
