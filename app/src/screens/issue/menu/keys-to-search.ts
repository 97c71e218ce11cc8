import { Platform } from 'react-native';
import { useDevice } from '../../../state';
import { useSaleForm } from '../form';

interface ButtonEvent {
  key?: string;
  currentTarget: { blur: () => void };
}

/**
 * Props for a button that sells one more. A browser leaves the focus on a clicked button, where Enter
 * would press it again. So a click or a scan sends the focus to the search. Tab and Enter do not.
 */
export function useKeysToSearch(): object | undefined {
  const { setFocus } = useSaleForm();
  const { hasScreenKeyboard } = useDevice();

  function leave({ currentTarget }: ButtonEvent): void {
    currentTarget.blur();
    if (!hasScreenKeyboard) setFocus('search', { shouldSelect: true });
  }

  return Platform.select({
    web: {
      onMouseUp: leave,
      onKeyDown: (event: ButtonEvent) => /^\S$/.test(event.key ?? '') && leave(event),
    },
  });
}
