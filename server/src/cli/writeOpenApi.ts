import {writeFile} from 'node:fs/promises';
import {features} from '../features/index.ts';
import {createOpenApiDocument} from '../http/openApi.ts';

const document = createOpenApiDocument(features);
await writeFile(
  new URL('../../openapi.json', import.meta.url),
  `${JSON.stringify(document, null, 2)}\n`,
);
