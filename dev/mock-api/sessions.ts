import { randomUUID } from 'node:crypto';
import type { IncomingMessage } from 'node:http';

import type { Schema } from '@/api/types';

import { MockApiError } from './errors';
import type { MockRecords } from './records';

export function getBearerToken(request: IncomingMessage): string | undefined {
  return request.headers.authorization?.replace('Bearer ', '');
}

export function createSession(records: MockRecords, user: Schema<'User'>): Schema<'SignInResult'> {
  if (!records.users.some(({ id }) => id === user.id)) records.users.push(user);
  const token = randomUUID();
  records.sessions.push({ token, userId: user.id });
  return { token, user };
}

export function requireUser(records: MockRecords, request: IncomingMessage): Schema<'User'> {
  const session = records.sessions.find(({ token }) => token === getBearerToken(request));
  const user = records.users.find(({ id }) => id === session?.userId);
  if (!user) throw new MockApiError(401, 'unauthenticated');
  return user;
}
