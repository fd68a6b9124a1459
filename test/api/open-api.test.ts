import { afterAll, expect, test } from 'vitest';

import { startTestServer } from '../support/test-server';

const server = await startTestServer();
afterAll(() => server.close());

const { paths } = (await server.visitor.get('/openapi.json')).body;
const schemaOf = (part) => part.content['application/json'].schema;

test('a body is described by the schema that checks it', () => {
  const { properties } = schemaOf(paths['/lifts'].post.requestBody);

  expect(properties.reps).toMatchObject({ type: 'integer', minimum: 1, maximum: 20 });
});

test('an answer is described by the schema that the app reads it with', () => {
  expect(schemaOf(paths['/lifts/{id}'].get.responses[200]).required).toContain('est1rmKg');
});

test("a lift's id is described as a parameter", () => {
  expect(paths['/lifts/{id}/track'].get.parameters).toMatchObject([{ name: 'id', in: 'path' }]);
});
