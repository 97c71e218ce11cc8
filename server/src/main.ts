import { resolve } from 'node:path';
import closeWithGrace from 'close-with-grace';
import { exitWith } from './cli/exit';
import { rendererOf } from './proofs/renderer';
import { createServer } from './server';
import { readSettings } from './settings';

const SHUTDOWN_MS = 25_000;

async function main(): Promise<void> {
  const settings = readSettings(process.env);
  const { app, context } = await createServer({
    settings,
    clock: () => new Date(),
    webDir: resolve(import.meta.dirname, '../../app/dist'),
  });
  closeWithGrace({ delay: SHUTDOWN_MS, logger: app.log }, async ({ err }) => {
    if (err) app.log.error({ err }, 'Stopping after an unexpected error');
    await app.close();
  });
  rendererOf(context).keepReady();
  await app.listen({ host: settings.host, port: settings.port });
}

main().catch(exitWith);
