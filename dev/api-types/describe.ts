import { globSync } from 'node:fs';
import { join } from 'node:path';
import ts from 'typescript';

type Schema = Record<string, unknown>;

const files = globSync(join(import.meta.dirname, '../../core/src/api/*.ts')).sort();
const program = ts.createProgram(files, { strict: true, lib: ['lib.es5.d.ts'], types: [] });
const checker = program.getTypeChecker();

const STRUCTURE = ts.TypeFlags.Object | ts.TypeFlags.Intersection;

const names = new Map(
  files
    .flatMap((file) => [...(program.getSourceFile(file)?.statements ?? [])])
    .filter((node) => ts.isInterfaceDeclaration(node) || ts.isTypeAliasDeclaration(node))
    .filter(({ typeParameters }) => !typeParameters)
    .map(({ name }) => [checker.getTypeAtLocation(name), name.text] as const)
    .filter(([{ flags }]) => flags & STRUCTURE),
);

function descriptionOf(symbol: ts.Symbol): Schema {
  const description = ts.displayPartsToString(symbol.getDocumentationComment(checker));
  return description ? { description } : {};
}

function objectSchema(type: ts.Type): Schema {
  const fields = type.getProperties();
  const properties = fields.map((field) => [
    field.name,
    { ...schemaOf(checker.getTypeOfSymbol(field)), ...descriptionOf(field) },
  ]);
  const required = fields.filter(({ flags }) => !(flags & ts.SymbolFlags.Optional));
  return {
    type: 'object',
    properties: Object.fromEntries(properties),
    required: required.map(({ name }) => name),
  };
}

function structureSchema(type: ts.Type): Schema {
  const item = type.getNumberIndexType();
  if (item) return { type: 'array', items: schemaOf(item) };
  return names.has(type) ? { $ref: `#/components/schemas/${names.get(type)}` } : objectSchema(type);
}

function schemaOf(type: ts.Type): Schema {
  const members = (type.isUnion() ? type.types : [type]).filter(
    ({ flags }) => !(flags & ts.TypeFlags.Undefined),
  );
  const values = members.filter(({ flags }) => !(flags & ts.TypeFlags.Null));
  const nullable = values.length < members.length;

  const structure = values.find(({ flags }) => flags & STRUCTURE);
  if (structure) {
    const schema = structureSchema(structure);
    return nullable ? { anyOf: [schema, { type: 'null' }] } : schema;
  }

  const kinds = new Set(
    values.map((value) => checker.typeToString(checker.getBaseTypeOfLiteralType(value))),
  );
  if (nullable) kinds.add('null');
  const choices = values.flatMap((value) => (value.isStringLiteral() ? value.value : [])).sort();
  return {
    type: kinds.size === 1 ? [...kinds][0] : [...kinds],
    ...(choices.length > 0 && { enum: nullable ? [...choices, null] : choices }),
  };
}

/** The shapes in core/src/api as JSON Schemas, with their comments as descriptions. */
export const describeApiTypes = (): Record<string, Schema> =>
  Object.fromEntries(
    [...names].map(([type, name]) => [
      name,
      { ...descriptionOf(type.aliasSymbol ?? type.symbol), ...objectSchema(type) },
    ]),
  );
