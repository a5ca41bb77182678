// Writes openapi.json and src/db/schema.d.ts. With --verify, fails when either one is out of date.
import { readFile, writeFile } from 'node:fs/promises';
import { parseArgs } from 'node:util';

import { Cli } from 'kysely-codegen';

import { createTemporaryDatabase, dropDatabase } from '../dev/databases.js';
import { buildOpenApiDocument } from '../src/http/openApi.js';
import { runEntryPoint } from '../src/process.js';
import { realtimeEventsSchema } from '../src/realtime/realtime.schemas.js';
import { apiRoutes } from '../src/routes.js';

function generateOpenApiFile(): string {
  const document = buildOpenApiDocument(apiRoutes, { RealtimeEvents: realtimeEventsSchema });
  return `${JSON.stringify(document, null, 2)}\n`;
}

async function generateDatabaseTypes(): Promise<string> {
  const databaseUrl = await createTemporaryDatabase('codegen');
  try {
    return await new Cli().generate({
      url: databaseUrl,
      camelCase: true,
      dateParser: 'string',
      includePattern: 'public.*',
      typeMapping: { int8: 'number' },
      logLevel: 'silent',
      outFile: null,
    });
  } finally {
    await dropDatabase(databaseUrl);
  }
}

async function verifyFile(filePath: string, expectedContent: string): Promise<void> {
  if ((await readFile(filePath, 'utf8')) !== expectedContent) {
    throw new Error(`${filePath} is out of date; run "npm run generate"`);
  }
}

runEntryPoint(async () => {
  const { values } = parseArgs({ options: { verify: { type: 'boolean' } } });
  const processFile = values.verify ? verifyFile : writeFile;
  await processFile('src/db/schema.d.ts', await generateDatabaseTypes());
  await processFile('openapi.json', generateOpenApiFile());
});
