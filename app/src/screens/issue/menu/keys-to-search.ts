import { Platform } from 'react-native';
import { useDevice } from '../../../state';
import { goToSearch } from '../feedback';

interface ButtonEvent {
  key?: string;
  currentTarget: { blur: () => void };
}

/**
 * Props for a button that sells one more. A browser leaves the focus on a clicked button, where Enter
 * would press it again. So a click or a scan takes the focus away, to the search if there is one.
 * Tab and Enter do not.
 */
export function useKeysToSearch(): object | undefined {
  const { hasScreenKeyboard } = useDevice();

  function leave({ currentTarget }: ButtonEvent): void {
    currentTarget.blur();
    if (!hasScreenKeyboard) goToSearch();
  }

  return Platform.select({
    web: {
      onMouseUp: leave,
      onKeyDown: (event: ButtonEvent) => /^\S$/.test(event.key ?? '') && leave(event),
    },
  });
}
