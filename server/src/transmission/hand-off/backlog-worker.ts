import { workerData } from 'piscina';
import { openDatabase } from '../../db/database';
import type { Settings } from '../../settings';
import { handOffBatch, type BatchOrder } from './staging';

const settings: Settings = workerData;
const db = openDatabase(settings.databaseUrl);

export default (order: BatchOrder): Promise<boolean> => handOffBatch({ db, settings }, order);
