import type { FastifyInstance } from 'fastify';
import type { Context, Job } from '../context';

/**
 * Mail and webhooks, for those who have set them up: nobody else loads their libraries.
 * Gives the jobs that the loop must run for them.
 */
export async function useNotices(app: FastifyInstance, context: Context): Promise<Job[]> {
  const { mail, webhook } = context.settings;
  if (!mail && !webhook) return [];

  const { openPost } = await import('./post');
  const post = await openPost(context);
  app.addHook('onListen', () => post.start());
  app.addHook('onClose', () => post.stop());

  if (webhook) {
    const { useWebhooks } = await import('./webhooks');
    await useWebhooks(context, post, webhook);
  }
  if (!mail) return [];
  const { useMail } = await import('./mail');
  return useMail(context, post, mail);
}
