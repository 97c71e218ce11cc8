import type { FastifyInstance } from 'fastify';
import type { Context } from '../context';

export const alertRoutes: (api: FastifyInstance, context: Context) => void = () => {};
