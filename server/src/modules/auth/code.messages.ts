import type { CodePurpose } from '../../db/schema.js';
import { renderEmail } from '../../email/renderEmail.js';
import type { Email } from '../../gateways/mailer.js';
import type { Sms } from '../../gateways/smsGateway.js';

export const CODE_LIFETIME_MINUTES = 10;

const INSTRUCTION_BY_PURPOSE: Record<CodePurpose, string> = {
  sign_in: 'Enter this code in the app to sign in.',
  add_identity: 'Enter this code in the app to add this address to your account.',
  admin_sign_in: 'Enter this code to sign in to the back office.',
};

export function buildCodeEmail(to: string, code: string, purpose: CodePurpose): Email {
  return renderEmail(to, {
    subject: `${code} is your Deskari code`,
    heading: 'Your Deskari code',
    paragraphs: [`${INSTRUCTION_BY_PURPOSE[purpose]} It works for ${CODE_LIFETIME_MINUTES} minutes.`],
    code,
    footer: 'If you did not ask for this code, you can ignore this e-mail.',
  });
}

export function buildCodeSms(to: string, code: string): Sms {
  return {
    to,
    template: 'oneTimeCode',
    text: `${code} is your Deskari code. It works for ${CODE_LIFETIME_MINUTES} minutes. Do not share it.`,
  };
}
