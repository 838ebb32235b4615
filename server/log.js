import pino from 'pino';

// PostgreSQL's data errors and a mail server's replies quote what they were sent.
const quotesInput = (error) =>
  /^22...$/.test(error.code) || 'response' in error;

const describeError = (error) => ({
  type: error.constructor.name,
  code: error.code,
  message: quotesInput(error) ? undefined : error.message,
  stack: error.stack?.match(/^ +at .*$/gm)?.map((frame) => frame.trim()),
});

/** JSON lines that hold no headers, addresses, bodies or row values. */
export const createLog = (level, destination) =>
  pino(
    {
      level,
      timestamp: pino.stdTimeFunctions.isoTime,
      serializers: {
        err: (error) => describeError(Object(error)),
        req: ({method, routeOptions}) => ({method, route: routeOptions?.url}),
        res: ({statusCode}) => ({statusCode}),
      },
    },
    destination,
  );
