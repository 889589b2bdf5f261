// Without this, a browser that is short of space may drop the vault.
const keepStorage = () => navigator.storage.persist();

// A new version downloads in the background and waits. It takes over only at a start, in the one tab that holds the
// database and before anything is typed, so a running page never loses the files that it was built with.
const startInstalledApp = async () => {
  const workers = navigator.serviceWorker;
  if (!workers || process.env.NODE_ENV !== 'production') return;

  const { active, waiting } = (await workers.getRegistration()) ?? {};

  if (active && waiting) {
    await new Promise(() => {
      waiting.addEventListener('statechange', () => location.reload());
      waiting.postMessage({ type: 'SKIP_WAITING' });
    });
  }

  // It fails with no network, and the next start tries again.
  workers.register('/sw.js').catch(() => {});
};

export { keepStorage, startInstalledApp };
