import { fileURLToPath } from 'node:url';

import { z } from 'zod';

import { portSchema, type ServerConfig } from '../src/config.js';
import { parseEnvironment } from '../src/environment.js';
import { getDevelopmentDatabaseUrl } from './databases.js';

export interface DevelopmentConfig {
  server: ServerConfig;
  seedSpaceCount: number;
}

const environmentSchema = z.object({
  PORT: portSchema,
  PUBLIC_BASE_URL: z.url().optional(),
  PREVIEW_URL: z.url().default('http://localhost:8081'),
  SEED_SPACE_COUNT: z.coerce.number().int().min(0).default(400),
});

export function readDevelopmentConfig(environment: NodeJS.ProcessEnv): DevelopmentConfig {
  const variables = parseEnvironment(environmentSchema, environment);
  return {
    server: {
      port: variables.PORT,
      databaseUrl: getDevelopmentDatabaseUrl(),
      publicBaseUrl: new URL(variables.PUBLIC_BASE_URL ?? `http://localhost:${variables.PORT}`).origin,
      additionalPasskeyOrigins: [new URL(variables.PREVIEW_URL).origin],
      hashSecret: 'development-only-hash-secret-0123456789',
      trustedProxyCount: 0,
      assistantTimeoutMs: 12_000,
      photoDirectory: fileURLToPath(new URL('../data/photos', import.meta.url)),
      mobileApp: {
        bundleId: 'in.deskari.app',
        appleTeamId: 'DEVTEAM000',
        androidCertificateFingerprints: [],
      },
    },
    seedSpaceCount: variables.SEED_SPACE_COUNT,
  };
}
