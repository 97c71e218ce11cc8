import type { FastifyInstance } from 'fastify';
import type { Context } from '../context';

export const transmissionRoutes: (api: FastifyInstance, context: Context) => void = () => {};
