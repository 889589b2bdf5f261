// Notes in `faults` what no test may cause: an uncaught error, or a request that would leave the app's own origin.
const guard = (context, origin, faults) => {
  context.on('weberror', (uncaught) => faults.push(`Uncaught: ${uncaught.error().stack}`));

  context.on('request', (request) => {
    const url = new URL(request.url());
    if (/^(http|ws)/.test(url.protocol) && url.origin !== origin) faults.push(`Left the origin: ${url}`);
  });

  // A request that the page's policy stopped was still attempted.
  context.on('console', (message) => {
    if (message.text().includes('Content Security Policy')) faults.push(message.text());
  });
};

export { guard };
