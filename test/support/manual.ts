import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { ROOT } from '../../dev/processes';

export const manualPage = (name: string) => readFileSync(join(ROOT, 'docs', name), 'utf8');

/** A page's code blocks in one language, in order, without the indentation of a numbered step. */
export const examplesIn = (name: string, language: string) =>
  [...manualPage(name).matchAll(RegExp(`^( *)\`\`\`${language}\n(.*?)^\\1\`\`\``, 'gms'))].map(
    ([, indent, code]) => code.replace(RegExp(`^${indent}`, 'gm'), ''),
  );
