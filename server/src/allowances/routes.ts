import type { FastifyInstance } from 'fastify';
import type { Context } from '../context';

export const allowanceRoutes: (api: FastifyInstance, context: Context) => void = () => {};
