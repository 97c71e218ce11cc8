import { execFileSync } from 'node:child_process';
import { closeSync, linkSync, openSync, renameSync } from 'node:fs';

/**
 * Opening a named pipe waits for a writer, as a call on a dead share waits for its server. The pipe
 * takes the file's place until the function that this gives is called.
 */
export function hang(path: string) {
  linkSync(path, `${path}.kept`);
  execFileSync('mkfifo', [`${path}.pipe`]);
  renameSync(`${path}.pipe`, path);
  return () => {
    const writer = openSync(path, 'r+');
    renameSync(`${path}.kept`, path);
    closeSync(writer);
  };
}
