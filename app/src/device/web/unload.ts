const guards = new Set<(event: Event) => void>();

export function askBeforeUnload(hasUnsaved: () => boolean): () => void {
  const guard = (event: Event): void => {
    if (guards.has(guard) && hasUnsaved()) event.preventDefault();
  };
  guards.add(guard);
  window.addEventListener('beforeunload', guard);
  return () => {
    guards.delete(guard);
    window.removeEventListener('beforeunload', guard);
  };
}

/** For when the app has asked already. */
export function reloadUnasked(): void {
  guards.clear();
  location.reload();
}
