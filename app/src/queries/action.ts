import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useRef } from 'react';
import { v4 as uuid } from 'uuid';
import { isDefinite, isKeyRefusal } from '../backend/errors';
import { defineTexts, loadErrorText, useLanguage } from '../i18n';
import { shownScope, useScope } from '../state/session';
import { useIsMounted } from '../ui/mounted';
import { dismissToast, toast } from '../ui/Toast';

const texts = defineTexts({
  en: { lateFailure: (reason: string) => `Check your last action. ${reason}` },
  zh: { lateFailure: (reason) => `請確認上一個操作：${reason}` },
});

export interface Action<Input = void> {
  run: (input: Input) => void;
  busy: boolean;
  error: Error | null;
  reset: () => void;
}

/**
 * A write. A second tap is ignored while the first is under way, one idempotency key is kept until
 * there is a definite answer, and every query is refreshed afterwards, unless its `meta` says
 * `ownWritesOnly`.
 */
export function useAction<Input = void, Result = unknown>(
  perform: (input: Input, key: string) => Promise<Result>,
  onDone?: (result: Result, input: Input) => void,
): Action<Input> {
  const queryClient = useQueryClient();
  const scope = useScope();
  const key = useRef<string | null>(null);
  const running = useRef(false);
  const language = useLanguage();
  const isMounted = useIsMounted();

  const { mutate, isPending, error, reset } = useMutation({
    mutationFn: (input: Input) => perform(input, (key.current ??= uuid())),
    onSuccess: (result, input) => void onDone?.(result, input),
    async onError(failure) {
      // A dialog that was closed while it waited can no longer show its error.
      if (isMounted.current) return;
      toast(texts[language].lateFailure(await loadErrorText(failure, language)));
    },
    onSettled(_result, failure) {
      running.current = false;
      // Its news must not show under another seller's name.
      if (scope !== shownScope()) dismissToast();
      // A refused API key says nothing about an earlier try that went unanswered.
      if (!failure || (isDefinite(failure) && !isKeyRefusal(failure))) key.current = null;
      void queryClient.invalidateQueries({ predicate: ({ meta }) => !meta?.ownWritesOnly });
    },
  });

  function run(input: Input): void {
    if (running.current) return;
    running.current = true;
    mutate(input);
  }

  return { run, busy: isPending, error, reset };
}
