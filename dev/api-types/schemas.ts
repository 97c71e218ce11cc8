import { join } from 'node:path';
import {
  createFormatter,
  createParser,
  createProgram,
  DEFAULT_CONFIG,
  LiteralType,
  SchemaGenerator,
  UnionType,
  type CompletedConfig,
  type SubNodeParser,
} from 'ts-json-schema-generator';

const CORE = join(import.meta.dirname, '../../core');

const CONFIG: CompletedConfig = {
  ...DEFAULT_CONFIG,
  path: join(CORE, 'src/api/types.ts'),
  tsconfig: join(CORE, 'tsconfig.json'),
  skipTypeCheck: true,
  // A later release may add a field to a reply.
  additionalProperties: true,
};

/**
 * Writes a choice such as `Role` in place, as the released document does. The generator would give
 * it a schema of its own, and that would rename the enums in generated clients.
 */
function inlineChoices(program: ReturnType<typeof createProgram>): SubNodeParser {
  const checker = program.getTypeChecker();
  function choicesAt(node: Parameters<SubNodeParser['supportsNode']>[0]): LiteralType[] {
    const type = checker.getTypeAtLocation(node);
    if (!type.isUnion() || !type.types.every((member) => member.isStringLiteral())) return [];
    return type.types
      .map(({ value }) => value)
      .sort()
      .map((value) => new LiteralType(value));
  }
  return {
    supportsNode: (node) => choicesAt(node).length > 0,
    createType: (node) => new UnionType(choicesAt(node)),
  };
}

/** The API's types as OpenAPI's `components.schemas`, with their comments as descriptions. */
export function apiSchemasJson(): string {
  const program = createProgram(CONFIG);
  const parser = createParser(program, CONFIG, (chain) =>
    chain.addNodeParser(inlineChoices(program)),
  );
  const generator = new SchemaGenerator(program, parser, createFormatter(CONFIG), CONFIG);
  const { definitions } = generator.createSchema('ApiTypes');
  return JSON.stringify({ ...definitions, ApiTypes: undefined }).replaceAll(
    '#/definitions/',
    '#/components/schemas/',
  );
}
