import { API_HEADERS } from './api.js';
import { EntryError } from '../../protocol/checkEntry.js';
import { Refusal } from '../Refusal.js';

const toRefusal = (error, request) => {
  if (error instanceof Refusal) return error;
  if (error instanceof EntryError) return new Refusal(error.reason, { message: error.message });
  if (error.statusCode === 413) return new Refusal('too-large');
  if (error.statusCode < 500 || request.raw.errored)
    return new Refusal('invalid', { message: 'The request is malformed.' });

  return undefined;
};

// Every failure leaves as a reason code. One that is not the caller's fault is also logged.
const createRefuser = (context) => (error, request, reply) => {
  const refusal = toRefusal(error, request);
  if (!refusal) context.report(error, request.routeOptions.url);

  const { answer, status } = refusal ?? new Refusal('unavailable');
  reply.code(status).headers(API_HEADERS).type('application/json').send(answer);
};

export { createRefuser };
