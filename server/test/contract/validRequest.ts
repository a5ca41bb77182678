import { randomUUID } from 'node:crypto';

import { buildWavAudio } from '../support/assistant.js';
import { readLatestCode, requestSignInCode } from '../support/codes.js';
import { createRepliedFixture } from '../support/enquiries.js';
import { FakeAuthenticator } from '../support/FakeAuthenticator.js';
import { createPushFixture } from '../support/notifications.js';
import {
  createAssertion,
  listPasskeys,
  registerPasskey,
  requestCreationOptions,
} from '../support/passkeys.js';
import { resolveSchema } from './operations.js';

/** Creates the values that only one operation needs, keyed by input name. */
const VALUE_FACTORY_BY_OPERATION = {
  signInWithCode: async ({ seeker }) => ({ code: await requestSignInCode(seeker.email) }),
  signInWithPasskey: async ({ seeker }) => createAssertion(await registerPasskey(seeker)),
  registerPasskey: async ({ seeker }) =>
    new FakeAuthenticator().createCredential(await requestCreationOptions(seeker)),
  async removePasskey({ seeker }) {
    await registerPasskey(seeker);
    const [passkey] = await listPasskeys(seeker);
    return { id: passkey.id };
  },
  async addIdentity({ seeker }) {
    const identifier = `second.${seeker.email}`;
    await seeker.api.post('/me/identities/code').send({ identifier }).expect(204);
    return { identifier, code: readLatestCode(identifier) };
  },
  async removeIdentity({ seeker }) {
    const response = await seeker.api.get('/me').expect(200);
    return { id: response.body.identities[0].id };
  },
  dismissReply: async ({ operator }) => ({ sessionToken: operator.token }),
  createAssistantTurn: async () => ({ text: 'A cabin for four', audio: buildWavAudio(1) }),
  async acknowledgePush() {
    const { seeker, push } = await createPushFixture();
    return { id: push.id, sessionToken: seeker.token };
  },
};

const SAMPLE_BY_FORMAT = { date: '2027-02-01', 'date-time': '2027-01-10T04:30:00Z', uuid: randomUUID() };
const SAMPLE_BY_TYPE = { integer: 1, number: 1, boolean: true, string: 'Sample text' };

function buildSample(unresolvedSchema, valueByName) {
  const schema = resolveSchema(unresolvedSchema);
  if (schema.items) return [buildSample(schema.items, valueByName)];
  if (!schema.properties) {
    return schema.const ?? schema.enum?.[0] ?? SAMPLE_BY_FORMAT[schema.format] ?? SAMPLE_BY_TYPE[schema.type];
  }
  const fields = Object.entries(schema.properties).map(([name, fieldSchema]) => ({
    name,
    schema: fieldSchema,
    required: schema.required?.includes(name),
  }));
  return buildFields(fields, valueByName);
}

function buildFields(fields, valueByName) {
  return Object.fromEntries(
    fields
      .filter(({ name, required }) => required || name in valueByName)
      .map(({ name, schema }) => [name, valueByName[name] ?? buildSample(schema, valueByName)]),
  );
}

/** Creates a seeker with an answered enquiry, and returns a request that the operation accepts. */
export async function createValidRequest({ operationId, path, parameters, bodySchema }) {
  const fixture = await createRepliedFixture({ space: { planOptions: [{}, { label: 'Window desk' }] } });
  const { seeker, space, enquiry } = fixture;
  const idByCollection = { cities: space.cityId, spaces: space.id, enquiries: enquiry.id };
  const valueByName = {
    id: idByCollection[path.split('/')[1]],
    ids: space.id,
    spaceId: space.id,
    planOptionId: space.planOptions[1].id,
    cityId: space.cityId,
    plan: 'monthly',
    lat: space.lat,
    lon: space.lon,
    identifier: seeker.email,
    contactPhone: seeker.phone,
    sessionToken: seeker.token,
    ...(await VALUE_FACTORY_BY_OPERATION[operationId]?.(fixture)),
  };
  const buildPart = (part) =>
    buildFields(
      parameters.filter((parameter) => parameter.in === part),
      valueByName,
    );
  return {
    path: buildPart('path'),
    query: buildPart('query'),
    header: { ...buildPart('header'), authorization: `Bearer ${valueByName.sessionToken}` },
    body: bodySchema && buildSample(bodySchema, valueByName),
  };
}
