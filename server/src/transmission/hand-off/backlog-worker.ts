import { workerData } from 'piscina';
import { openDatabase } from '../../db/database';
import type { ServerSettings } from '../../settings';
import { openStore } from '../../store/store';
import { handOffChunk, type HandOffCommand } from './staging';

const settings = workerData as ServerSettings;
const store = openStore(openDatabase(settings.databaseUrl));

export default (command: HandOffCommand): Promise<boolean> =>
  handOffChunk({ store, settings }, command);
