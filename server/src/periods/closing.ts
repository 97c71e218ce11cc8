import type { Job } from '../context';

export const closeDuePeriods: Job = async () => {};
