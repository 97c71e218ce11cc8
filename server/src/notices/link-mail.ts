import { forSellerWithId, type ServerContext } from '../context';
import { blocks, link, paragraph } from './content';
import type { Mailer } from './mailer';
import type { Enqueue, NoticeQueues } from './queues';
import { notTaken } from './smtp';

/** Mail that carries one link to a buyer, and belongs to no invoice's history. */
interface LinkMail {
  sellerId: number;
  to: string;
  /** Follows the seller's name. */
  subject: string;
  paragraphs: string[];
  link: { label: string; url: string };
}

export type MailLink = Enqueue<LinkMail>;

/** The buyer is waiting for these, so they have a queue of their own. */
export const useLinkMail = (
  server: ServerContext,
  queues: NoticeQueues,
  mailer: Mailer,
): Promise<MailLink> =>
  queues.open<LinkMail>({
    name: 'link-mail',
    atOnce: 1,
    async deliver({ sellerId, to, subject, paragraphs, link: { label, url } }, { id }) {
      const context = await forSellerWithId(server, sellerId);
      const body = blocks(...paragraphs.map((text) => paragraph('words', text)), link(label, url));
      const content = { seller: context.seller, title: subject, subject, blocks: body };
      const receipt = await mailer.send(context, { to: { name: '', address: to }, content }, id);
      if (receipt.accepted.length === 0) throw notTaken(receipt.rejections);
    },
  });
