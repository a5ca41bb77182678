import { isAscii } from 'node:buffer';

import type { Sms, SmsGateway, SmsTemplate } from './smsGateway.js';

export interface KannelConfig {
  baseUrl: string;
  username: string;
  password: string;
  senderId: string;
  entityId: string;
  templateIds: Record<SmsTemplate, string>;
}

const KANNEL_TIMEOUT_MS = 10_000;
const ACCEPTED_STATUS = 202;
const GSM_CODING = '0';
const UCS2_CODING = '2';

function buildSendUrl(config: KannelConfig, sms: Sms): URL {
  const smppParameters = new URLSearchParams({
    entity_id: config.entityId,
    template_id: config.templateIds[sms.template],
  });
  const url = new URL('/cgi-bin/sendsms', config.baseUrl);
  url.search = new URLSearchParams({
    username: config.username,
    password: config.password,
    from: config.senderId,
    to: sms.to,
    text: sms.text,
    charset: 'UTF-8',
    // GSM coding replaces other scripts, such as a name in Devanagari, with question marks.
    coding: isAscii(Buffer.from(sms.text)) ? GSM_CODING : UCS2_CODING,
    'meta-data': `?smpp?${smppParameters}`,
  }).toString();
  return url;
}

export function createKannelSmsGateway(config: KannelConfig): SmsGateway {
  return {
    async sendSms(sms): Promise<void> {
      const response = await fetch(buildSendUrl(config, sms), {
        signal: AbortSignal.timeout(KANNEL_TIMEOUT_MS),
      });
      const responseText = await response.text();
      if (response.status !== ACCEPTED_STATUS) {
        throw new Error(`Kannel sendsms returned status ${response.status}: ${responseText}`);
      }
    },
  };
}
