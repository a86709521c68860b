import * as fc from 'fast-check';
import { beforeEach, describe, expect, it } from 'vitest';
import { startTestApi } from '#test/support/api.js';
import { RECORD_ID, RULE_SET } from '#test/support/fixtures.js';
import { OPERATIONS } from '#test/support/openapi.js';
import { buildInput, buildInputWithValue, sendOperation } from './support/requests.js';

const SEED = 20260601;
const RUNS_PER_FIELD = 15;
const INVALID_PARAMETER_VALUES = ['\0'];
const INVALID_BODY_VALUES = {
  array: ['text', {}],
  boolean: ['true', 0],
  integer: ['1', 1.5, -1, 2 ** 31],
  number: ['1', -1, 1e308],
  object: ['text', null],
  string: [1, ['text'], 'a\0b', '\ud83c', 'x'.repeat(3000)],
};

const textArbitrary = fc.oneof(
  fc.string({ minLength: 1 }),
  fc.string({ minLength: 1, unit: 'binary' }),
  fc.integer({ min: -5, max: 400 }).map(String),
  fc.stringMatching(/^(19[67]|20[0-4])\d-[01]\d-[0-3]\d$/),
  fc.constantFrom('1970-01-01', '2036-06-01', '9999-12-31', '02-29', '__proto__', "'; --", '$t(x)'),
);
const jsonArbitrary = fc.oneof(
  textArbitrary,
  fc.integer({ min: -1, max: 15 }),
  fc.double({ min: 0, max: 400 }),
  fc.jsonValue({ maxDepth: 2 }),
);

const api = await startTestApi();

describe.each(OPERATIONS.filter(({ fields }) => fields.length > 0))(
  '$method $path',
  (operation) => {
    let client;

    function sendValue(field, value) {
      return sendOperation(client, operation, buildInputWithValue(operation, field, value));
    }

    beforeEach(async () => {
      client = await api.signUpUser({ ruleSets: [RULE_SET] });
      if (operation.method === 'put' && operation.path.endsWith('/{id}')) {
        const record = { ...buildInput(operation).body, id: RECORD_ID };
        await client.post(operation.path.replace('/{id}', ''), record).expect(201);
      }
    });

    it('names each field that has a value of the wrong type, size or characters', async () => {
      for (const field of operation.fields) {
        const { location, keys, schema } = field;
        const values =
          location === 'body' ? INVALID_BODY_VALUES[schema.type] : INVALID_PARAMETER_VALUES;

        for (const value of values) {
          const { status, body } = await sendValue(field, value);

          expect({ status, ...body }, `value: ${JSON.stringify(value)}`).toMatchObject({
            status: 400,
            code: 'invalid_request',
            details: { field: keys.join('.') },
          });
        }
      }
    });

    it('accepts a random value or refuses it with a complete message, and never fails', async () => {
      const mutationArbitrary = fc
        .constantFrom(...operation.fields)
        .chain((field) =>
          fc.tuple(fc.constant(field), field.location === 'body' ? jsonArbitrary : textArbitrary),
        );

      await fc.assert(
        fc.asyncProperty(mutationArbitrary, async ([field, value]) => {
          const { status, body } = await sendValue(field, value);

          expect(status).toBeLessThan(500);
          if (status === 400) expect(body.details.field).toBeTypeOf('string');
          // A missing translation shows its key, and a missing value its placeholder.
          if (status >= 400) expect(body.message).not.toMatch(/^\S*$|\{\{/);
        }),
        { seed: SEED, numRuns: RUNS_PER_FIELD * operation.fields.length },
      );
    });
  },
);
