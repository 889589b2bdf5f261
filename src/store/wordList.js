// Through the engine's module: Metro moves what two on-demand modules both import into the first screen's code.
const loadWordList = async () => (await import('../vault/identity/phrase')).wordlist;

export { loadWordList };
