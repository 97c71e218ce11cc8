import { writeFile } from 'node:fs/promises';
import { generateRowTypes, ROW_TYPES } from './generate';

await writeFile(ROW_TYPES, await generateRowTypes());
