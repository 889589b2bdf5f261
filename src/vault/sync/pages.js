import { request, seenBy, TIMEOUT_MS } from './request.js';
import { VaultError } from '../VaultError.js';

const isPage = (page) =>
  [page.records, page.entries, page.grants, page.missingBlobs, page.missingGrants].every(Array.isArray) &&
  [page.cursor, page.now, page.totals?.items, page.totals?.attachments].every(Number.isFinite);

// Fetches the pages of one run of pulls.
const createPages = (vault, { patience = 1, wait = 0 } = {}) => {
  let ahead;

  const pathFor = (sync) => {
    const seen = seenBy(sync);
    const roster = vault.meta.roster.hashes.length;

    return `/sync?since=${sync.cursor}&roster=${roster}&wait=${sync.behind ? 0 : wait}${seen ? `&seen=${seen}` : ''}`;
  };

  const fetchPage = async (path) => {
    const { wakes } = vault;
    const page = await request(vault, 'GET', path, { poll: wait > 0, timeout: TIMEOUT_MS * patience + wait * 1000 })
      // A poll that `wake` ended has not failed.
      .catch((error) => (wait > 0 && vault.wakes !== wakes ? undefined : Promise.reject(error)));
    if (page && !isPage(page)) throw new VaultError('offline');

    return page;
  };

  return {
    // A page that was read ahead counts only if it answers the very question that the device would ask now.
    next: () => {
      const [early, path] = [ahead, pathFor(vault.meta.sync)];
      ahead = undefined;

      return early?.path === path && early.epoch === vault.epoch ? early.page : fetchPage(path);
    },

    // Lets the page after this one travel while this one is opened and stored.
    readAhead: ({ cursor, mark }) => {
      const path = pathFor({ ...vault.meta.sync, behind: true, cursor, pulled: mark });

      ahead = { epoch: vault.epoch, page: fetchPage(path), path };
      ahead.page.catch(() => {});
    },
  };
};

export { createPages };
