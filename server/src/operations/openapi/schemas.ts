import type { TypeName } from '@einvoice/core/api/types';
import type Joi from 'joi';
import types from './types.generated.json' with { type: 'json' };

interface JsonSchema {
  $ref?: string;
  type?: string | string[];
  enum?: unknown[];
  description?: string;
  properties?: Record<string, JsonSchema>;
  required?: string[];
  items?: JsonSchema;
  anyOf?: JsonSchema[];
}

const COMPONENTS = '#/components/schemas/';
const TYPES: Record<string, JsonSchema> = types;

export const ref = (name: TypeName): { $ref: string } => ({ $ref: COMPONENTS + name });

export const pageSchema = (name: TypeName): JsonSchema => ({
  type: 'object',
  properties: {
    items: { type: 'array', items: ref(name) },
    nextCursor: { type: ['string', 'null'], description: 'Send it as `cursor` for the next page.' },
  },
  required: ['items', 'nextCursor'],
});

/** The types that a part of the document refers to, directly or through one another. */
export function typesUsedBy(part: unknown, used: Record<string, unknown> = {}): object {
  for (const [, name = ''] of JSON.stringify(part).matchAll(RegExp(`${COMPONENTS}(\\w+)`, 'g'))) {
    if (used[name]) continue;
    used[name] = TYPES[name];
    typesUsedBy(TYPES[name], used);
  }
  return used;
}

function annotate(schema: JsonSchema, notes: JsonSchema = {}): JsonSchema {
  const { properties, items } = TYPES[notes.$ref?.slice(COMPONENTS.length) ?? ''] ?? notes;
  if (notes.description) schema.description = notes.description;
  // Joi leaves an allowed null out of a list of choices.
  if (schema.type?.includes('null')) schema.enum?.push(null);
  if (schema.items) annotate(schema.items, items);
  for (const [name, field] of Object.entries(schema.properties ?? {})) {
    annotate(field, properties?.[name]);
  }
  return schema;
}

/** The schema that validates a request, explained by the comments of a type. */
export function requestSchema(shape: unknown, explainedBy?: TypeName): JsonSchema | undefined {
  if (!shape) return undefined;
  const schema = (shape as Joi.Schema)['~standard'].jsonSchema.input({ target: 'draft-2020-12' });
  return annotate(schema, explainedBy && TYPES[explainedBy]);
}
