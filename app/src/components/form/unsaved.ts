const forms = new Set<{ title: string }>();

/** A switch of seller closes every screen at once, and so must ask for itself. Returns the undoing. */
export function noteUnsaved(title: string): () => void {
  const form = { title };
  forms.add(form);
  return () => void forms.delete(form);
}

export const unsavedTitle = (): string | undefined => [...forms].at(-1)?.title;
