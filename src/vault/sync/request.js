import { API_VERSION, HEADER } from '../../../protocol/api.js';
import { headOf } from '../context.js';
import { VaultError } from '../VaultError.js';

const TIMEOUT_MS = 20000;

const addressOf = (vault, path, { household = headOf(vault)?.household, server, token } = {}) => {
  const session = token ?? (server ? undefined : vault.meta.account?.token);
  if (!server && !session) throw new VaultError('signed-out');

  return {
    headers: {
      [HEADER.version]: String(API_VERSION),
      ...(session && { authorization: `Bearer ${session}` }),
      ...(session && household && { [HEADER.household]: household }),
    },
    url: `${server ?? vault.meta.account.server}${path}`,
  };
};

// Runs a network call that `interrupt` can end, and that ends by itself after `timeout` with no sign of life.
const abortable = async (vault, timeout, call) => {
  const { clock } = vault.ports;
  const controller = new AbortController();
  let timer;
  const alive = () => {
    clock.clearTimeout(timer);
    timer = clock.setTimeout(() => controller.abort(), timeout);
  };

  alive();
  vault.requests.add(controller);
  try {
    return await call(controller, alive);
  } finally {
    clock.clearTimeout(timer);
    vault.requests.delete(controller);
  }
};

// Whatever is not the API's own answer, such as a hotel's page with any status, counts as being offline.
const request = async (vault, method, path, { body, poll, timeout = TIMEOUT_MS, ...options } = {}) => {
  const { fetch } = vault.ports;
  const { headers, url } = addressOf(vault, path, options);
  const sent = body
    ? { body: JSON.stringify(body), headers: { ...headers, 'content-type': 'application/json' } }
    : { headers };

  const { answer, ok, status } = await abortable(vault, timeout, async (controller) => {
    if (poll) vault.poll = controller;
    const response = await fetch(url, { ...sent, method, signal: controller.signal });
    // On Android, the body of an answer that crossed with its cancellation never arrives, and never fails either.
    if (controller.signal.aborted) return {};

    return {
      answer: response.headers.get(HEADER.version) && (await response.json()),
      ok: response.ok,
      status: response.status,
    };
  }).catch(() => ({}));

  if (!answer || (!ok && !answer.reason)) throw new VaultError('offline', { status });
  if (!ok)
    throw new VaultError(answer.reason, { marker: answer.marker, session: headers.authorization, total: answer.total });

  return answer;
};

// Stores the outcome of a request, unless the engine has moved on since `epoch`.
const settle = (vault, epoch, task) => vault.exclusive(() => (vault.epoch === epoch ? task() : undefined));

// The newest commits that this device has seen. A server that does not know one of them was restored or reset.
const seenBy = ({ pulled, pushed }) => [...new Set([pulled, pushed])].filter(Boolean).join(',') || undefined;

export { abortable, addressOf, request, seenBy, settle, TIMEOUT_MS };
