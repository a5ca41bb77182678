import type { SmsGateway } from '../src/gateways/smsGateway.js';

const MAX_ITEM_COUNT = 2000;

export interface OutboxItem {
  channel: 'sms' | 'email';
  to: string;
  text: string;
  subject?: string;
  html?: string;
}

/** Keeps the latest SMS and e-mail, newest first, and prints each one. */
export class Outbox {
  items: OutboxItem[] = [];

  addItem(item: OutboxItem): void {
    this.items = [item, ...this.items].slice(0, MAX_ITEM_COUNT);
    console.log(`${item.channel} to ${item.to}: ${item.subject ?? item.text}`);
  }
}

export function createOutboxSmsGateway(outbox: Outbox): SmsGateway {
  return { sendSms: async ({ to, text }) => outbox.addItem({ channel: 'sms', to, text }) };
}
