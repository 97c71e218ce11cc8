import { join } from 'node:path';
import closeWithGrace from 'close-with-grace';
import { createServer as createVite } from 'vite';
import { mountControlPage } from './control/routes';
import { openPlayground } from './playground';

const APP_PATHS = /^\/(?!(v1|buyer|healthz|metrics|docs|openapi\.json)\b)/;

const playground = await openPlayground(Number(process.env.PORT ?? 3000));
const { door, url, shop } = playground;
const vite = await createVite({
  configFile: join(import.meta.dirname, '../app/vite.config.mts'),
  server: { middlewareMode: true, ws: { server: door.http } },
  clearScreen: false,
});
await mountControlPage(playground);
door.mount(APP_PATHS, vite.middlewares);

closeWithGrace(async ({ err }) => {
  if (err) console.error(err);
  await Promise.all([vite.close(), playground.close()]);
});

console.log(`
  App and server  ${url}
  API key         ${shop.key}
  Control page    ${url}/dev

  The sample shop is deleted when you stop with Ctrl+C.
`);
