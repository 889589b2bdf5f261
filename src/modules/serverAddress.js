const LOOPBACK = /^(localhost|127(\.\d+){3}|\[::1\])$/;
const HOME_NETWORK = /^(10(\.\d+){3}|(192\.168|172\.(1[6-9]|2\d|3[01]))(\.\d+){2}|[^.]+\.local)$/;

const toUrl = (text) => {
  try {
    return new URL(text.includes('://') ? text : `https://${text}`);
  } catch {
    return undefined;
  }
};

// Gives `{ origin }`, or `{ problem }`. Plain http would expose the session, so it is for this machine only, and for a
// home network in a development build.
const readServerAddress = (text, { development = false } = {}) => {
  const url = /^\S+$/.test(text.trim()) && toUrl(text.trim());
  if (!url || !['http:', 'https:'].includes(url.protocol) || url.username) return { problem: 'invalid' };

  const safe =
    url.protocol === 'https:' || LOOPBACK.test(url.hostname) || (development && HOME_NETWORK.test(url.hostname));

  return safe ? { origin: url.origin } : { problem: 'insecure' };
};

export { readServerAddress };
