import { readFileSync } from 'node:fs';
import { parseEnv } from 'node:util';

import { describe, expect, it } from 'vitest';

import { readConfig } from '../../src/config.js';

const validEnvironment = { ...parseEnv(readFileSync('.env.example', 'utf8')), HASH_SECRET: 'x'.repeat(32) };

describe('readConfig', () => {
  it('accepts .env.example once it has a secret', () => {
    expect(readConfig(validEnvironment).server.port).toBe(4000);
  });

  it('names every missing variable', () => {
    const environment = { ...validEnvironment, DATABASE_URL: undefined, SMTP_URL: undefined };

    expect(() => readConfig(environment)).toThrow('DATABASE_URL is missing\nSMTP_URL is missing');
  });

  it('treats a blank variable as missing', () => {
    expect(() => readConfig({ ...validEnvironment, TRUSTED_PROXY_COUNT: ' ' })).toThrow(
      'TRUSTED_PROXY_COUNT is missing',
    );
  });

  it.each([
    ['HASH_SECRET', 'short'],
    ['PORT', 'http'],
    ['DATABASE_URL', 'mysql://localhost/deskari'],
    ['ANDROID_CERTIFICATE_FINGERPRINTS', 'AB:CD'],
  ])('names an invalid %s', (name, value) => {
    expect(() => readConfig({ ...validEnvironment, [name]: value })).toThrow(`${name} is invalid`);
  });

  it('removes the trailing slash of PUBLIC_BASE_URL', () => {
    const config = readConfig({ ...validEnvironment, PUBLIC_BASE_URL: 'https://deskari.example/' });

    expect(config.server.publicBaseUrl).toBe('https://deskari.example');
  });
});
