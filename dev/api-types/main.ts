import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { format, resolveConfig } from 'prettier';
import { apiSchemasJson } from './schemas';

const filepath = join(
  import.meta.dirname,
  '../../server/src/operations/openapi/types.generated.json',
);
const style = { ...(await resolveConfig(filepath)), filepath };
await writeFile(filepath, await format(apiSchemasJson(), style));
