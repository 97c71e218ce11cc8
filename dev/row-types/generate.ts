import { mkdtempDisposable, readFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { openDatabase } from '@einvoice/server/db/database';
import { migrate } from '@einvoice/server/db/migrate';
import { camelCase } from '@einvoice/server/db/names';
import {
  makePgTsGenerator,
  processDatabase,
  useKanelContext,
  type Generator,
  type PreRenderHook,
  type TypeDefinition,
} from 'kanel';
import { format, resolveConfig } from 'prettier';
import { createDatabase } from '../database';
import { ROOT } from '../processes';
import { COLUMN_TYPES } from './columns';

export const ROW_TYPES = join(ROOT, 'server/src/db/rows.generated.ts');

const HEADING = '// Made from the migrations by `npx tsx dev/row-types/main.ts`. Do not edit.\n';
const SUFFIXES = { selector: 'Row', initializer: 'Insert', mutator: 'Update' };

const typeName = (table: string, use: keyof typeof SUFFIXES = 'selector'): string =>
  camelCase(`_${table}`) + SUFFIXES[use];

function imported(type: string): TypeDefinition {
  const name = type.replace(/\W.*/, '');
  const from = { path: './column-types', isAbsolute: true, isDefault: false, importAsType: true };
  return { name: type, typeImports: [{ name, ...from }] };
}

const rowTypes = (path: string): Generator =>
  makePgTsGenerator({
    // As server/src/db/database.ts parses them.
    customTypeMap: {
      'pg_catalog.bytea': 'Buffer',
      'pg_catalog.int8': 'number',
      'pg_catalog.numeric': 'number',
      'pg_catalog.date': 'string',
      'pg_catalog.timestamptz': 'string',
    },
    getMetadata: ({ name }, use) => ({
      name: typeName(name, use),
      comment: undefined,
      path,
      exportAs: 'named',
    }),
    getPropertyMetadata(column, table) {
      const type = COLUMN_TYPES[`${table.name}.${column.name}`] ?? COLUMN_TYPES[column.name];
      return {
        name: camelCase(column.name),
        comment: undefined,
        typeOverride: type && imported(type),
        nullableOverride: column.generated === 'ALWAYS' ? false : undefined,
      };
    },
    // An id is plain text or a plain number, and not one of kanel's branded types.
    generateIdentifierType: (_column, _table, builtin) => ({
      ...builtin,
      comment: undefined,
      typeDefinition: builtin.typeDefinition.map((type) => type.replace(/ & .*/, '')),
    }),
  });

const tableList =
  (path: string): Generator =>
  () => {
    const names = useKanelContext().schemas.public?.tables.map(({ name }) => name) ?? [];
    const entries = names.map(
      (name) =>
        `${camelCase(name)}: { row: ${typeName(name)}; insert: ${typeName(name, 'initializer')} };`,
    );
    const lines = ['export interface Schema {', ...entries.sort(), '}'];
    return {
      [path]: { fileType: 'typescript', declarations: [{ declarationType: 'generic', lines }] },
    };
  };

/** An update is part of a row, and needs no type of its own. The catalogue has no fixed order. */
const tidy: PreRenderHook = (output) => {
  const nameOf = (declaration: object): string =>
    'name' in declaration ? String(declaration.name) : '';
  for (const file of Object.values(output).filter((each) => each.fileType === 'typescript')) {
    file.declarations = file.declarations
      .filter((declaration) => !nameOf(declaration).endsWith(SUFFIXES.mutator))
      .sort((a, b) => nameOf(a).localeCompare(nameOf(b), 'en'));
  }
  return output;
};

/** Migrates a new database, and gives the source of its rows' types. */
export async function generateRowTypes(): Promise<string> {
  await using cleanUp = new AsyncDisposableStack();
  const folder = cleanUp.use(await mkdtempDisposable(join(tmpdir(), 'einvoice-')));
  const { url } = cleanUp.adopt(await createDatabase('types'), (scratch) => scratch.drop());
  await migrate(cleanUp.adopt(openDatabase(url), (database) => database.close()));

  const path = join(folder.path, 'rows');
  await processDatabase({
    connection: url,
    schemaNames: ['public'],
    filter: ({ kind, name }) => kind === 'table' && !name.startsWith('knex_'),
    generators: [rowTypes(path), tableList(path)],
    preRenderHooks: [tidy],
  });
  const options = { ...(await resolveConfig(ROW_TYPES)), filepath: ROW_TYPES };
  const source = await readFile(`${path}.ts`, 'utf8');
  return format(HEADING + source.replaceAll(/\n\n(?= )/g, '\n'), options);
}
