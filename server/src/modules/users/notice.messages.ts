import type { SignInMethod } from '../../db/schema.js';
import { renderEmail } from '../../email/renderEmail.js';
import type { Email } from '../../gateways/mailer.js';
import type { Sms } from '../../gateways/smsGateway.js';

const LABEL_BY_METHOD: Record<SignInMethod, string> = {
  email: 'An e-mail address',
  phone: 'A mobile number',
  passkey: 'A passkey',
};

const ADVICE = 'If this was not you, open Profile in the app and remove it.';

function describeAddition(method: SignInMethod): string {
  return `${LABEL_BY_METHOD[method]} was added to your Deskari account`;
}

export function buildNoticeEmail(to: string, method: SignInMethod): Email {
  return renderEmail(to, {
    subject: describeAddition(method),
    heading: 'A new way to sign in',
    paragraphs: [`${describeAddition(method)}, and can now be used to sign in.`, ADVICE],
    footer: 'You are getting this e-mail because this address signs in to that account.',
  });
}

export function buildNoticeSms(to: string, method: SignInMethod): Sms {
  return { to, template: 'accountNotice', text: `${describeAddition(method)}. ${ADVICE}` };
}
