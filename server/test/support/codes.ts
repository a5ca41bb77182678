import { guest, mailer, smsGateway } from './testServer.js';

export function readLatestCode(identifier) {
  const message = [...mailer.sentEmails, ...smsGateway.sentMessages].findLast(({ to }) => to === identifier);
  return message.text.match(/\d{6}/)[0];
}

export function getWrongCode(code) {
  return code === '000000' ? '111111' : '000000';
}

export async function requestSignInCode(identifier) {
  await guest.post('/auth/code').send({ identifier }).expect(204);
  return readLatestCode(identifier);
}

export function submitSignInCode(identifier, code) {
  return guest.post('/auth/verify').send({ identifier, code });
}

/** Returns `{ token, user }`. */
export async function signInWithCode(identifier) {
  const response = await submitSignInCode(identifier, await requestSignInCode(identifier)).expect(200);
  return response.body;
}
