/** Why a file cannot be read. It may still be being written. */
export class Unreadable extends Error {}

export const notXml = (): Unreadable => new Unreadable('It is not XML, or not all of it is there.');
