import { MB } from '../../../protocol/limits.js';

const ARCHIVE = {
  binder: 'binder.html',
  format: 'household-knowledge-organizer',
  index: 'household.json',
  indexBytes: 100 * MB,
  // A ZIP without the 64-bit extension ends at 4 GB. The rest is room for the JSON and the binder.
  fileBytes: 3800 * MB,
  version: 1,
};

export { ARCHIVE };
