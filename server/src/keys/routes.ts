import type { FastifyInstance } from 'fastify';
import type { Context } from '../context';

export const keyRoutes: (api: FastifyInstance, context: Context) => void = () => {};
