import plugin from 'fastify-plugin';
import {problemsByField, UNKNOWN_RECORD} from '../../domain/fields.js';
import {forbidden, Refusal} from '../errors.js';

const MOST_PROBLEMS = 50;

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
      return {value: checked(schema, input)};
    } catch (error) {
      return {error};
    }
  });
  app.setSerializerCompiler(
    ({schema}) =>
      (answer) =>
        JSON.stringify(schema.parse(answer)),
  );
});
