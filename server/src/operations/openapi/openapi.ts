import { SECTIONS } from '@einvoice/core/api/endpoints';
import { PROBLEM_STATUS } from '@einvoice/core/api/problem';
import swagger from '@fastify/swagger';
import swaggerUi from '@fastify/swagger-ui';
import type { FastifyInstance } from 'fastify';
import manifest from '../../../package.json' with { type: 'json' };
import { describeRoute } from './operation';
import { ref, typesUsedBy } from './schemas';

const TITLE = 'Self Hosted E Invoice API';

const problemRows = Object.entries(
  Object.groupBy(Object.entries(PROBLEM_STATUS), ([, status]) => status),
).map(([status, codes]) => `| ${status} | ${codes.map(([code]) => code).join(', ')} |`);

const INTRODUCTION = `
Send a key as \`Authorization: Bearer KEY\`. **Calls that you try here are real.**

Money is in whole New Taiwan dollars, and days are Taiwan's. A period is its year and even month,
such as \`202702\`. Lists come newest first by default.
Null means left out, and an unknown field is refused.

An error is an RFC 9457 problem with a stable \`code\`. After a 5xx or no answer, send the same
request with the same \`Idempotency-Key\`.

<details><summary>Problem codes</summary>

| Status | Codes |
| --- | --- |
${problemRows.join('\n')}

</details>`;

const statusChange = {
  post: {
    summary: "A step in an invoice's history",
    description:
      'Posted to `WEBHOOK_URL` at least once, in no fixed order, and signed as Standard Webhooks are.',
    security: [],
    parameters: ['webhook-id', 'webhook-timestamp', 'webhook-signature'].map((name) => ({
      name,
      in: 'header',
      required: true,
      schema: { type: 'string' as const },
    })),
    requestBody: { content: { 'application/json': { schema: ref('WebhookPayload') } } },
    responses: { '2XX': { description: 'Taken. After any other answer it is posted again.' } },
  },
};

interface Operation {
  requestBody?: { required: boolean; content: Record<string, { schema: { required?: string[] } }> };
}

type Paths = Record<string, Record<string, Operation>>;

/** The library calls every body required, but we take a missing one as an empty object. */
function markOptionalBodies(paths: Paths): void {
  for (const { requestBody } of Object.values(paths).flatMap((path) => Object.values(path))) {
    const json = requestBody?.content['application/json'];
    if (requestBody && json) requestBody.required = Boolean(json.schema.required?.length);
  }
}

/** Describes the routes that are added after it, at `/openapi.json` and as a page at `/docs`. */
export async function useOpenApi(app: FastifyInstance): Promise<void> {
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: TITLE, version: manifest.version, description: INTRODUCTION },
      tags: SECTIONS.map((name) => ({ name })),
      components: { securitySchemes: { key: { type: 'http', scheme: 'bearer' } } },
      security: [{ key: [] }],
      webhooks: { statusChange },
    },
    transform: ({ url, route }) => ({ url, schema: describeRoute(route) }),
    transformObject(made) {
      if (!('openapiObject' in made)) return made.swaggerObject;
      const { openapiObject: document } = made;
      Object.assign(document.components?.schemas ?? {}, typesUsedBy(document));
      markOptionalBodies(document.paths as Paths);
      return document;
    },
  });
  await app.register(swaggerUi, {
    routePrefix: '/docs',
    theme: { title: TITLE },
    // The fuller layout has a badge that sends the document's address to an outside validator.
    uiConfig: { layout: 'BaseLayout', defaultModelsExpandDepth: 0 },
  });
  app.get('/openapi.json', async () => app.swagger());
}
