import type { Enqueue } from './queues';

/** Mail that carries one link to a buyer, and belongs to no invoice's history. */
export interface LinkMail {
  sellerId: number;
  to: string;
  /** Follows the seller's name. */
  subject: string;
  paragraphs: string[];
  link: { label: string; url: string };
}

export type MailLink = Enqueue<LinkMail>;
