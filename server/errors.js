import {UNKNOWN_RECORD} from '../domain/fields.js';

/** An answer for the caller: `{code, message}` and any `details`. */
export class Refusal extends Error {
  constructor(statusCode, code, message, details = {}) {
    super(message);
    Object.assign(this, {statusCode, code, details});
  }

  toJSON() {
    return {code: this.code, message: this.message, ...this.details};
  }
}

/** `fields` maps each field's dotted path to a sentence for the user. */
export const invalid = (fields, code = 'invalid') =>
  new Refusal(400, code, Object.values(fields)[0], {fields});

/** The same for a record that is someone else's and one that doesn't exist. */
export const forbidden = () => new Refusal(403, 'forbidden', UNKNOWN_RECORD);

export const conflict = (code, message, details) =>
  new Refusal(409, code, message, details);

export const serverFault = () =>
  new Refusal(
    500,
    'server_error',
    'Something went wrong on our side. Please try again.',
  );

/** Stops the server from starting. Its message is one sentence that says what to do. */
export class StartError extends Error {}
