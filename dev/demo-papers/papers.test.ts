import { readFile } from 'node:fs/promises';
import { expect, test } from 'vitest';
import { PAPERS_DIR, demoPapers } from './papers';

test("demo mode's papers are as the server draws them now", async () => {
  for (const [name, content] of Object.entries(await demoPapers())) {
    const bundled = JSON.parse(await readFile(new URL(name, PAPERS_DIR), 'utf8'));
    const isCurrent = JSON.stringify(bundled) === JSON.stringify(content);
    expect(isCurrent, `${name} is outdated. Run npx tsx dev/demo-papers/main.ts`).toBe(true);
  }
});
