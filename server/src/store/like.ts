const escaped = (text: string): string => text.replace(/[\\%_]/g, '\\$&');

/** A pattern for `like`, in which the text's own signs mean nothing special. */
export const containing = (text: string): string => `%${escaped(text)}%`;

export const beginningWith = (text: string): string => `${escaped(text)}%`;
