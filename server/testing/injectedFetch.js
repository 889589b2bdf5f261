// The standard function, answered by a Fastify app in this process.
const createInjectedFetch = (app) => async (resource, options) => {
  const { signal = resource.signal, ...init } = options ?? {};
  signal?.throwIfAborted();

  const request = new Request(resource, init);
  const { host, pathname, search } = new URL(request.url);
  const payload = typeof init.body === 'string' ? init.body : request.body && Buffer.from(await request.arrayBuffer());

  // light-my-request never removes its listener, so it is given a signal of its own.
  const controller = new AbortController();
  const abort = () => controller.abort();
  signal?.throwIfAborted();
  signal?.addEventListener('abort', abort);

  try {
    const { headers, rawPayload, statusCode } = await app.inject({
      headers: { ...Object.fromEntries(request.headers), host },
      method: request.method,
      payload: payload ?? undefined,
      signal: controller.signal,
      url: pathname + search,
    });
    signal?.throwIfAborted();

    return new Response(statusCode === 304 ? null : rawPayload, { headers, status: statusCode });
  } catch (cause) {
    signal?.throwIfAborted();
    throw new TypeError('fetch failed', { cause });
  } finally {
    signal?.removeEventListener('abort', abort);
  }
};

export { createInjectedFetch };
