import { once } from 'node:events';
import { createServer } from 'node:http';

import { expect, it, onTestFinished } from 'vitest';

import { createKannelSmsGateway } from '../../src/gateways/kannelSmsGateway.js';
import { getListeningPort } from '../../src/utils/port.js';

const SMS = { to: '+919876543210', template: 'newMessage', text: 'Tea & Co: 50% off' } as const;

async function startKannelStub(status = 202, responseText = '0: Accepted for delivery') {
  const requests = [];
  const server = createServer((request, response) => {
    const { pathname, searchParams } = new URL(request.url, 'http://127.0.0.1');
    requests.push({ pathname, query: Object.fromEntries(searchParams) });
    response.writeHead(status).end(responseText);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => void server.close());

  const gateway = createKannelSmsGateway({
    baseUrl: `http://127.0.0.1:${getListeningPort(server)}`,
    username: 'deskari',
    password: 'p&ss word',
    senderId: 'DESKRI',
    entityId: '1100',
    templateIds: {
      oneTimeCode: '1',
      accountNotice: '2',
      newEnquiry: '3',
      newMessage: '4',
      enquiryClosed: '5',
      enquiryOverdue: '6',
      enquiryExpired: '7',
    },
  });
  return { gateway, requests };
}

it('calls sendsms with the registered template id', async () => {
  const { gateway, requests } = await startKannelStub();

  await gateway.sendSms(SMS);

  expect(requests).toEqual([
    {
      pathname: '/cgi-bin/sendsms',
      query: {
        username: 'deskari',
        password: 'p&ss word',
        from: 'DESKRI',
        to: '+919876543210',
        text: 'Tea & Co: 50% off',
        charset: 'UTF-8',
        coding: '0',
        'meta-data': '?smpp?entity_id=1100&template_id=4',
      },
    },
  ]);
});

it('requests UCS-2 coding for non-ASCII text', async () => {
  const { gateway, requests } = await startKannelStub();

  await gateway.sendSms({ ...SMS, text: 'मीरा नायर' });

  expect(requests[0].query).toMatchObject({ text: 'मीरा नायर', coding: '2' });
});

it.each([400, 403, 503])('rejects when Kannel responds %i', async (status) => {
  const { gateway } = await startKannelStub(status, 'Refused');

  await expect(gateway.sendSms(SMS)).rejects.toThrow(`Kannel sendsms returned status ${status}: Refused`);
});
