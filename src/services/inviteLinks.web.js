// The link leaves the address bar, so that a reload or a bookmark does not bring back a code that has been used.
const watchLinks = (listener) => {
  const { href, pathname } = location;
  if (pathname !== '/join') return undefined;

  history.replaceState(history.state, '', '/');
  listener(href);

  return undefined;
};

export { watchLinks };
