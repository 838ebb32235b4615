import plugin from 'fastify-plugin';
import memoize from 'lodash/memoize.js';
import {problemsByField, UNKNOWN_RECORD, z} from '../../domain/fields.js';
import {forbidden, Refusal} from '../errors.js';

const MOST_PROBLEMS = 50;

// A compiled schema gives the same results, faster. Compiling on first use keeps the start quick.
const compileSchema = memoize((schema) => z.compile(schema));

/** The input as the schema tidies it, or a refusal that names each bad field. */
export function checked(schema, input) {
  const {data, error} = schema.safeParse(input);
  if (!error) return data;
  const issues = error.issues.filter(({message}) => message !== UNKNOWN_RECORD);
  if (issues.length === 0) throw forbidden();
  const [{path, message}] = issues;
  throw new Refusal(400, 'invalid', `${path.join('.') || 'body'}: ${message}`, {
    fields: problemsByField(issues.slice(0, MOST_PROBLEMS)),
  });
}

/** Checks requests against their zod schemas, and keeps answers to theirs. */
export default plugin(async function schemas(app) {
  app.setValidatorCompiler(({schema}) => (input) => {
    try {
      return {value: checked(compileSchema(schema), input)};
    } catch (error) {
      return {error};
    }
  });
  app.setSerializerCompiler(
    ({schema}) =>
      (answer) =>
        JSON.stringify(compileSchema(schema).parse(answer)),
  );
});
