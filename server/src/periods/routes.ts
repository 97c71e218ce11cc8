import type { FastifyInstance } from 'fastify';
import type { Context } from '../context';

export const periodRoutes: (api: FastifyInstance, context: Context) => void = () => {};
