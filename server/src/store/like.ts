const escaped = (text: string): string => text.replace(/[\\%_]/g, '\\$&');

/** A pattern for `like`, in which the text's own signs mean nothing special. */
export const containing = (text: string): string => `%${escaped(text)}%`;

/** For SQL's `searchable`, which would otherwise make a wildcard of a full-width ％. */
export const inName = (text: string): string => containing(text.normalize('NFKC'));

export const beginningWith = (text: string): string => `${escaped(text)}%`;
