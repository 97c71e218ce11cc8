import { existsSync, readFileSync } from 'node:fs';
import { resolve } from 'node:path';
import { XmlDocument, XmlValidateError, XsdValidator } from 'libxml2-wasm';
import { xmlRegisterFsInputProviders } from 'libxml2-wasm/lib/nodejs.mjs';

// The tax authority's schemas and samples are not ours to ship. Tests that need them skip without.
const dir = process.env.AUTHORITY_DIR ?? '';
export const hasAuthority = dir !== '';

export const authorityPath = (name: string) => resolve(dir, name);
export const authorityFile = (name: string) => readFileSync(authorityPath(name));

xmlRegisterFsInputProviders();
const validators: Record<string, XsdValidator> = {};

function loadValidator(type: string) {
  const message = authorityPath(`xsd/v41/${type}.xsd`);
  const url = existsSync(message) ? message : authorityPath(`xsd/common/v41/${type}.xsd`);
  const schema = XmlDocument.fromBuffer(readFileSync(url), { url });
  // The validator reads from its document, which must therefore outlive it.
  return Object.assign(XsdValidator.fromDoc(schema), { schema });
}

/** What the authority's schema for `type` (F0401, ProcessResult and so on) finds wrong. */
export function schemaErrors(type: string, xml: string): string[] {
  const document = XmlDocument.fromString(xml);
  try {
    (validators[type] ??= loadValidator(type)).validate(document);
    return [];
  } catch (error) {
    if (error instanceof XmlValidateError) return error.details.map(({ message }) => message);
    throw error;
  } finally {
    document.dispose();
  }
}
