const forms = new Set<{ title: string }>();

/**
 * A switch of seller closes every screen at once, so no form can ask. The switch looks here instead.
 * Returns the function that takes the form off again.
 */
export function noteUnsaved(title: string): () => void {
  const form = { title };
  forms.add(form);
  return () => void forms.delete(form);
}

export const unsavedTitle = (): string | undefined => [...forms].at(-1)?.title;
