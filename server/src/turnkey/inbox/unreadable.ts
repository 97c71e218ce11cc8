/** Why a file cannot be read. It may still be being written. */
export class Unreadable extends Error {
  /** The kind of message in it, if that could be told and is one that we read. */
  kind: string | null = null;
}

export const notXml = (): Unreadable => new Unreadable('It is not XML, or not all of it is there.');
