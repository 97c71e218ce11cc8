// Makes demo mode's papers and XML. Run it after changing their layout: npx tsx dev/sample-papers.ts
import { writeFile } from 'node:fs/promises';
import { PAPERS_DIR, sampleFiles } from './sample-files';

for (const [name, content] of Object.entries(await sampleFiles())) {
  await writeFile(new URL(name, PAPERS_DIR), `${JSON.stringify(content, null, 2)}\n`);
}
