import { registerHooks } from 'node:module';
import { pathToFileURL } from 'node:url';

// Under Vitest the server runs from source, and would start its workers from source too. Every
// thread and process that it starts loads this file first, and so takes the build instead.

const WORKER = /\/server\/src\/.*\/([\w-]+-worker)\.ts$/;

registerHooks({
  resolve(specifier, context, next) {
    const name = WORKER.exec(specifier)?.[1];
    const built = name && pathToFileURL(`${process.env.SERVER_DIST}/${name}.js`).href;
    return next(built || specifier, context);
  },
});
