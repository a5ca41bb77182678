import { set, sortBy } from 'es-toolkit/compat';

import { guest } from '../support/testServer.js';

const LONE_SURROGATE_BYTES = '%ED%A0%80';

/** The texts that carry a JSON value in a URL, a header or a form. A list of strings repeats the parameter. */
function convertToTexts(json) {
  const isTextual = json.startsWith('"') || json.startsWith('["');
  return isTextual ? [JSON.parse(json)].flat().filter((item) => typeof item === 'string') : [json];
}

function encodeUrlText(text) {
  if (!text.isWellFormed()) return LONE_SURROGATE_BYTES;
  // Unescaped brackets keep a deeply nested value within Node's limit on the request line.
  return encodeURIComponent(text).replace(/%5B|%5D/g, decodeURIComponent);
}

/** Returns the `[name, value]` pairs of one part of the request. */
function listFields(validRequest, mutations, part) {
  const fields = { ...validRequest[part] };
  for (const { keyPath, json } of mutations) {
    const [mutatedPart, name = 'undeclared'] = keyPath;
    if (mutatedPart === part) fields[name] = convertToTexts(json);
  }
  return Object.entries(fields).flatMap(([name, values]) => [values].flat().map((value) => [name, value]));
}

function buildUrl(operation, validRequest, mutations) {
  const pathFields = Object.fromEntries(listFields(validRequest, mutations, 'path'));
  const path = operation.path.replace(/{(\w+)}/g, (_, name) => encodeUrlText(pathFields[name]));
  const queryFields = listFields(validRequest, mutations, 'query');
  return `${path}?${queryFields.map(([name, value]) => `${name}=${encodeUrlText(String(value))}`).join('&')}`;
}

function buildJsonBody(validRequest, mutations) {
  const template = { body: structuredClone(validRequest.body) };
  for (const mutation of sortBy(mutations, ({ keyPath }) => -keyPath.length)) {
    set(template, mutation.keyPath, `mutation:${mutations.indexOf(mutation)}`);
  }
  return JSON.stringify(template.body).replace(/"mutation:(\d+)"/g, (_, index) => mutations[index].json);
}

function attachFormFields(request, validRequest, mutations) {
  for (const [name, value] of listFields(validRequest, mutations, 'body')) {
    if (Buffer.isBuffer(validRequest.body[name])) request.attach(name, Buffer.from(value), 'upload.wav');
    else request.field(name, value);
  }
}

export function sendRequest(operation, validRequest, mutations = []) {
  const request = guest[operation.method](buildUrl(operation, validRequest, mutations));
  for (const [name, text] of listFields(validRequest, mutations, 'header')) {
    // An HTTP client refuses to send any other character in a header.
    request.set(name, text.replace(/[^ -~\x80-\xff]/g, '\xff'));
  }
  if (operation.mediaType === 'application/json')
    request.type('json').send(buildJsonBody(validRequest, mutations));
  if (operation.mediaType === 'multipart/form-data') attachFormFields(request, validRequest, mutations);
  return request;
}
