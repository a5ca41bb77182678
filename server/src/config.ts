import type { Level } from 'pino';
import { z } from 'zod';

import { databaseUrlSchema, parseEnvironment } from './environment.js';
import type { KannelConfig } from './gateways/kannelSmsGateway.js';
import type { ModelServerConfig } from './gateways/openAiClient.js';
import type { SmtpConfig } from './gateways/smtpMailer.js';
import { createCommaListSchema } from './http/common.schemas.js';

/** Identifies the phone apps to app links and passkeys. */
export interface MobileAppConfig {
  bundleId: string;
  appleTeamId: string;
  /** SHA-256 fingerprints of the Android signing certificates, as colon-separated hex. */
  androidCertificateFingerprints: string[];
}

export interface ServerConfig {
  port: number;
  /** The address to listen on; the default is every interface. */
  host?: string;
  databaseUrl: string;
  /** An origin, without a trailing slash. */
  publicBaseUrl: string;
  /** Web origins, besides `publicBaseUrl`, on which a passkey may be used. */
  additionalPasskeyOrigins: string[];
  /** HMAC key for one-time codes and rate limit keys. */
  hashSecret: string;
  trustedProxyCount: number;
  photoDirectory: string;
  /** The deadline of one assistant turn. */
  assistantTimeoutMs: number;
  mobileApp: MobileAppConfig;
}

export interface ProductionConfig {
  server: ServerConfig;
  logLevel: Level;
  smtp: SmtpConfig;
  kannel: KannelConfig;
  llm: ModelServerConfig;
  transcription: ModelServerConfig;
}

const httpUrlSchema = z.url({ protocol: /^https?$/ });
const fingerprintSchema = z
  .string()
  .toUpperCase()
  .regex(/^([0-9A-F]{2}:){31}[0-9A-F]{2}$/, 'expected 32 colon-separated hex bytes');

export const portSchema = z.coerce.number().int().min(0).max(65_535).default(4000);

const environmentSchema = z.object({
  PORT: portSchema,
  HOST: z.string().optional(),
  LOG_LEVEL: z.enum(['fatal', 'error', 'warn', 'info', 'debug', 'trace']).default('info'),
  DATABASE_URL: databaseUrlSchema,
  PUBLIC_BASE_URL: httpUrlSchema,
  HASH_SECRET: z.string().min(32),
  TRUSTED_PROXY_COUNT: z.coerce.number().int().min(0),
  PHOTO_DIRECTORY: z.string(),
  APP_BUNDLE_ID: z.string(),
  APPLE_TEAM_ID: z.string(),
  ANDROID_CERTIFICATE_FINGERPRINTS: createCommaListSchema(fingerprintSchema),
  SMTP_URL: z.url({ protocol: /^smtps?$/ }),
  MAIL_FROM: z.string(),
  KANNEL_URL: httpUrlSchema,
  KANNEL_USERNAME: z.string(),
  KANNEL_PASSWORD: z.string(),
  SMS_SENDER_ID: z.string(),
  SMS_ENTITY_ID: z.string(),
  SMS_TEMPLATE_ONE_TIME_CODE: z.string(),
  SMS_TEMPLATE_ACCOUNT_NOTICE: z.string(),
  SMS_TEMPLATE_NEW_ENQUIRY: z.string(),
  SMS_TEMPLATE_NEW_MESSAGE: z.string(),
  SMS_TEMPLATE_ENQUIRY_CLOSED: z.string(),
  SMS_TEMPLATE_ENQUIRY_OVERDUE: z.string(),
  SMS_TEMPLATE_ENQUIRY_EXPIRED: z.string(),
  LLM_BASE_URL: httpUrlSchema,
  LLM_MODEL: z.string(),
  LLM_API_KEY: z.string(),
  TRANSCRIPTION_BASE_URL: httpUrlSchema,
  TRANSCRIPTION_MODEL: z.string(),
  TRANSCRIPTION_API_KEY: z.string(),
  // The app abandons a request after 15 seconds.
  ASSISTANT_TIMEOUT_MS: z.coerce.number().int().min(1000).max(14_000).default(12_000),
});

export function readConfig(environment: NodeJS.ProcessEnv): ProductionConfig {
  const variables = parseEnvironment(environmentSchema, environment);
  return {
    server: {
      port: variables.PORT,
      host: variables.HOST,
      databaseUrl: variables.DATABASE_URL,
      publicBaseUrl: new URL(variables.PUBLIC_BASE_URL).origin,
      additionalPasskeyOrigins: [],
      hashSecret: variables.HASH_SECRET,
      trustedProxyCount: variables.TRUSTED_PROXY_COUNT,
      photoDirectory: variables.PHOTO_DIRECTORY,
      assistantTimeoutMs: variables.ASSISTANT_TIMEOUT_MS,
      mobileApp: {
        bundleId: variables.APP_BUNDLE_ID,
        appleTeamId: variables.APPLE_TEAM_ID,
        androidCertificateFingerprints: variables.ANDROID_CERTIFICATE_FINGERPRINTS,
      },
    },
    logLevel: variables.LOG_LEVEL,
    smtp: { url: variables.SMTP_URL, from: variables.MAIL_FROM },
    llm: { baseUrl: variables.LLM_BASE_URL, model: variables.LLM_MODEL, apiKey: variables.LLM_API_KEY },
    transcription: {
      baseUrl: variables.TRANSCRIPTION_BASE_URL,
      model: variables.TRANSCRIPTION_MODEL,
      apiKey: variables.TRANSCRIPTION_API_KEY,
    },
    kannel: {
      baseUrl: variables.KANNEL_URL,
      username: variables.KANNEL_USERNAME,
      password: variables.KANNEL_PASSWORD,
      senderId: variables.SMS_SENDER_ID,
      entityId: variables.SMS_ENTITY_ID,
      templateIds: {
        oneTimeCode: variables.SMS_TEMPLATE_ONE_TIME_CODE,
        accountNotice: variables.SMS_TEMPLATE_ACCOUNT_NOTICE,
        newEnquiry: variables.SMS_TEMPLATE_NEW_ENQUIRY,
        newMessage: variables.SMS_TEMPLATE_NEW_MESSAGE,
        enquiryClosed: variables.SMS_TEMPLATE_ENQUIRY_CLOSED,
        enquiryOverdue: variables.SMS_TEMPLATE_ENQUIRY_OVERDUE,
        enquiryExpired: variables.SMS_TEMPLATE_ENQUIRY_EXPIRED,
      },
    },
  };
}
