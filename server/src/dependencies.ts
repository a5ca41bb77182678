import type { Logger } from 'pino';

import type { Clock } from './clock.js';
import type { ServerConfig } from './config.js';
import type { Database } from './db/database.js';
import type { LlmClient } from './gateways/llmClient.js';
import type { Mailer } from './gateways/mailer.js';
import type { PushGateway } from './gateways/pushGateway.js';
import type { SmsGateway } from './gateways/smsGateway.js';
import type { Transcriber } from './gateways/transcriber.js';
import type { RateLimiter } from './http/rateLimiter.js';
import type { Realtime } from './realtime/realtime.js';

/** The external systems, which each entry point builds for itself. */
export interface Gateways {
  mailer: Mailer;
  smsGateway: SmsGateway;
  llmClient: LlmClient;
  transcriber: Transcriber;
}

export interface Dependencies extends Gateways {
  config: ServerConfig;
  database: Database;
  clock: Clock;
  logger: Logger;
  rateLimiter: RateLimiter;
  realtime: Realtime;
  pushGateway: PushGateway;
}
