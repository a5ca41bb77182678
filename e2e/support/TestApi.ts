import { randomInt, randomUUID } from 'node:crypto';

import { expect } from '@playwright/test';

import type { Schema } from '@/api/types';

export type Session = Schema<'SignInResult'>;

interface OutboxMessage {
  channel: 'sms' | 'email';
  to: string;
  text: string;
}

interface SeededAccount {
  role: 'seeker' | 'operator';
  email: string;
  phone: string;
  spaceIds: string[];
}

const CODE_PATTERN = /\b\d{6}\b/;

export function generateEmail() {
  return `seeker-${randomUUID().slice(0, 8)}@example.com`;
}

export function generatePhoneNumber() {
  return `+91${randomInt(7_000_000_000, 8_000_000_000)}`;
}

/** Arranges data on the real server through its HTTP API and its development routes. */
export class TestApi {
  private readonly seededSessions = new Map<string, Session>();

  constructor(
    readonly url: string,
    readonly databaseUrl: string,
  ) {}

  async request<Body>(method: string, path: string, options: { session?: Session; body?: unknown } = {}) {
    const headers = new Headers({ Accept: 'application/json', 'Content-Type': 'application/json' });
    if (options.session) headers.set('Authorization', `Bearer ${options.session.token}`);

    const response = await fetch(this.url + path, { method, headers, body: JSON.stringify(options.body) });
    const text = await response.text();
    if (!response.ok) throw new Error(`${method} ${path} returned ${response.status}: ${text}`);
    return (text ? JSON.parse(text) : undefined) as Body;
  }

  /** Newest first. `recipient` is a lower-case e-mail address or an E.164 number. */
  async listOutbox(recipient: string) {
    const { items } = await this.request<{ items: OutboxMessage[] }>('GET', '/dev/outbox');
    return items.filter(({ to }) => to === recipient);
  }

  /** Runs `requestCode`, and returns the one-time code that it causes to be sent to `recipient`. */
  async captureCode(recipient: string, requestCode: () => Promise<unknown>) {
    const previousCodes = await this.listCodes(recipient);
    await requestCode();
    await expect.poll(() => this.listCodes(recipient)).toHaveLength(previousCodes.length + 1);
    const [code = ''] = await this.listCodes(recipient);
    return code;
  }

  /** The default `identifier` creates a new seeker. */
  async signIn(identifier = generateEmail()) {
    const code = await this.captureCode(identifier, () =>
      this.request('POST', '/auth/code', { body: { identifier } }),
    );
    return this.request<Session>('POST', '/auth/verify', { body: { identifier, code } });
  }

  async getSeededAccount(role: SeededAccount['role']) {
    const { items } = await this.request<{ items: SeededAccount[] }>('GET', '/dev/accounts');
    const account = items.find((item) => item.role === role);
    if (!account) throw new Error(`/dev/accounts has no account with role ${role}`);
    return account;
  }

  /** Tests share this session, because an identifier gets only five codes in 15 minutes. */
  async signInAsSeeded(role: SeededAccount['role']) {
    const { email } = await this.getSeededAccount(role);
    const session = this.seededSessions.get(role) ?? (await this.signIn(email));
    this.seededSessions.set(role, session);
    return session;
  }

  async setClock(now: Date) {
    await this.request('POST', '/dev/clock', { body: { now } });
  }

  private async listCodes(recipient: string) {
    const messages = await this.listOutbox(recipient);
    return messages
      .filter(({ text }) => /Deskari code/i.test(text))
      .flatMap(({ text }) => text.match(CODE_PATTERN) ?? []);
  }
}
