import { hash } from 'node:crypto';

/**
 * `hanging up` takes a notice and cuts the connection before its reply. `silent` never answers, and
 * `down` resets each connection.
 */
export type Mood = 'accepting' | 'busy' | 'hanging up' | 'silent' | 'down';

/** Eight bytes stand for a text, so that millions of notices take little memory. */
export const digest = (text: string) => hash('sha1', text, 'buffer').readBigUInt64BE();

/** What a receiver has taken. */
export interface Taken {
  /** For the digest of each notice's wording, the number of ids under which it came. */
  copies: Map<bigint, number>;
  /** The notices that came under an id that another had. A receiver would drop them as repeats. */
  clashes: string[];
}

/** One receiver's mood and records. */
export class Inbox implements Taken {
  mood: Mood = 'accepting';
  readonly copies = new Map<bigint, number>();
  readonly clashes: string[] = [];
  /** `turnedAway` counts the times that a mood struck. */
  readonly counts = { notices: 0, repeats: 0, turnedAway: 0 };
  private readonly wordings = new Map<bigint, bigint>();

  /** Gives whether its id is new. */
  take(id: string, wording: string) {
    const [key, said] = [digest(id), digest(wording)];
    const before = this.wordings.get(key);
    if (before === undefined) {
      this.wordings.set(key, said);
      this.copies.set(said, (this.copies.get(said) ?? 0) + 1);
      this.counts.notices += 1;
    } else if (before === said) this.counts.repeats += 1;
    else this.clashes.push(wording);
    return before === undefined;
  }

  /** The mood in which to meet a notice. */
  meet() {
    if (this.mood !== 'accepting') this.counts.turnedAway += 1;
    return this.mood;
  }
}
