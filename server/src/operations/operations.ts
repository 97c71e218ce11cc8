import type { FastifyInstance } from 'fastify';
import type { Context } from '../context';

export const useOperations: (
  api: FastifyInstance,
  context: Context,
) => Promise<void> = async () => {};
