import { GLYPH } from './icons.js';
import { TEXT } from './strings/index.js';

const GLYPHS = {
  attention: GLYPH.syncProblem,
  off: GLYPH.device,
  offline: GLYPH.offline,
  synced: GLYPH.synced,
  waiting: GLYPH.upload,
};

// The engine's status is about text. A file that has not gone yet is waiting too.
const summariseSync = (sync, files, toReview) => {
  const words = TEXT.sync.status;
  const status = sync.status === 'synced' && files > 0 ? 'waiting' : sync.status;
  const waiting = sync.waiting > 0 ? words.changes(sync.waiting) : files > 0 && sync.enabled && words.files(files);

  const title = status === 'waiting' ? waiting || words.working : words[status];
  const detail = { off: words.onlyCopy, offline: waiting }[status];
  const line = [title, detail, toReview > 0 && words.review(toReview)].filter(Boolean).join(' · ');

  return { glyph: GLYPHS[status], line, status, title };
};

export { summariseSync };
