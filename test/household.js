// Resolves once the engine's state passes `check`.
const until = (vault, check) =>
  new Promise((resolve) => {
    const look = () => {
      if (!check(vault.getState())) return;
      unsubscribe();
      resolve();
    };
    const unsubscribe = vault.subscribe(look);
    look();
  });

// Resolves once everything on this device has reached the server, and the reverse.
const synced = async (vault) => {
  await vault.syncNow();
  await until(vault, ({ stage, sync }) => stage === 'ready' && sync.status === 'synced');
};

export { synced, until };
