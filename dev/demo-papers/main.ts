// Makes demo mode's papers and XML. Run it after changing them: npx tsx dev/demo-papers/main.ts
import { writeFile } from 'node:fs/promises';
import { PAPERS_DIR, demoPapers } from './papers';

for (const [name, content] of Object.entries(await demoPapers())) {
  await writeFile(new URL(name, PAPERS_DIR), `${JSON.stringify(content, null, 2)}\n`);
}
