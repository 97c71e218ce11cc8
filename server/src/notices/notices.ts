import type { FastifyInstance } from 'fastify';
import type { Context } from '../context';

export const useNotices: (
  api: FastifyInstance,
  context: Context,
) => Promise<import('../context').Job[]> = async () => [];
