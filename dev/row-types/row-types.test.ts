import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import ts from 'typescript';
import { expect, it } from 'vitest';
import { ROOT } from '../processes';
import { generateRowTypes, ROW_TYPES } from './generate';

it('has the row types that the migrations give', async () => {
  expect(await readFile(ROW_TYPES, 'utf8'), 'Run: npx tsx dev/row-types/main.ts').toBe(
    await generateRowTypes(),
  );
});

it('lets no mistaken query compile', () => {
  const path = join(ROOT, 'server/src/store/test/mistakes.ts');
  const program = ts.createProgram([path], {
    strict: true,
    module: ts.ModuleKind.Preserve,
    lib: ['lib.esnext.d.ts'],
    types: [],
  });
  const errors = program.getSemanticDiagnostics(program.getSourceFile(path));
  expect(
    errors.map(({ messageText }) => ts.flattenDiagnosticMessageText(messageText, ' ')),
  ).toEqual([]);
});
