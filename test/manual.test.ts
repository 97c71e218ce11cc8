import { existsSync, globSync, readFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { expect, test } from 'vitest';
import { ROOT } from '../dev/processes';
import { examplesIn } from './support/manual';

const PAGES = globSync(['README*.md', 'CHANGELOG*.md', 'docs/**/*.md'], { cwd: ROOT });
const TRANSLATED = globSync('{merchants,operators,bookkeepers}/*.md', { cwd: join(ROOT, 'docs') });

/** A page without its code blocks, in which a # or a bracket is not Markdown. */
const proseOf = (page: string) =>
  readFileSync(join(ROOT, page), 'utf8').replace(/^ *```.*?^ *```/gms, '');

const headingsOf = (page: string) => proseOf(page).match(/^#+ .*/gm) ?? [];

/** As GitHub makes it of a heading. */
const anchorOf = (heading: string) =>
  heading
    .replace(/^#+ |[^\p{L}\p{N}_ -]/gu, '')
    .replaceAll(' ', '-')
    .toLowerCase();

const relativeLinksIn = (page: string) =>
  (proseOf(page).match(/(?<=\]\()[^)\s]+|(?<=(src|href)=")[^"]+/g) ?? []).filter(
    (link) => !URL.canParse(link),
  );

function resolves(page: string, link: string) {
  const [path, anchor] = decodeURI(link).split('#');
  const target = path ? join(dirname(page), path) : page;
  if (!existsSync(join(ROOT, target))) return false;
  return !anchor || headingsOf(target).map(anchorOf).includes(anchor);
}

/** What a page shares with its translation. A command's comment may be translated. */
const outlineOf = (name: string) => ({
  headingLevels: headingsOf(`docs/${name}`).map((heading) => heading.indexOf(' ')),
  commands: examplesIn(name, 'sh').map((commands) => commands.replace(/(^| +)# .*/gm, '')),
});

test('every link, picture and anchor in the manual leads somewhere', () => {
  const links = PAGES.flatMap((page) => relativeLinksIn(page).map((link) => ({ page, link })));

  expect(links).not.toEqual([]);
  expect(links.filter(({ page, link }) => !resolves(page, link))).toEqual([]);
});

test.each([...new Set(TRANSLATED.map((name) => name.replace(/(\.zh-TW)?\.md$/, '')))])(
  '%s has the same sections and commands in English and Chinese',
  (name) => {
    expect(outlineOf(`${name}.zh-TW.md`)).toEqual(outlineOf(`${name}.md`));
  },
);
