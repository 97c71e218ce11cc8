import type { FastifyInstance } from 'fastify';
import type { Context } from '../context';

export const correctionRoutes: (api: FastifyInstance, context: Context) => void = () => {};
