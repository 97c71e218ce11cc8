import type { AlertCheck } from './check';

export const mailAlerts: AlertCheck = async () => [];
