import type { AlertCheck } from './check';

export const winnerAlerts: AlertCheck = async () => [];
