import type { FastifyInstance } from 'fastify';
import type { Context } from '../context';

export const proofRoutes: (api: FastifyInstance, context: Context) => void = () => {};
