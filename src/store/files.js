import { createSelector } from '@reduxjs/toolkit';

import { vault } from './engine';
import { selectMayEdit } from './plans';
import { selectChildren, selectRecord } from './records';
import { selectTransfers } from './selectors';
import { changesOf } from '../modules/attachments/draft';

// The viewer's route holds only an id, so a file that is not saved yet is looked up here.
const unsavedFiles = new Map();

// By name, so that every device shows one order and a rename is the way to change it.
const byName = (a, b) => (a.data?.name ?? '').localeCompare(b.data?.name ?? '', undefined, { numeric: true });

const selectAttachments = createSelector([selectChildren], (children) => [...children].sort(byName));

const selectTransfer = (state, id) => selectTransfers(state)[id];

const selectMayAttach = (state, item) => selectMayEdit(state, selectRecord(state, item));

const roomForAttachments = () => {
  const { limits, totals } = vault.getState().plan;

  return limits.attachments - totals.attachments;
};

const attachmentChanges = (draft, item) => changesOf(draft, item, vault.getRecord);

// Frees the encrypted files of changes that will never be saved.
const unstageAll = (changes) => Promise.all(changes.map(({ file }) => file && vault.unstageFile(file)));

export {
  attachmentChanges,
  roomForAttachments,
  selectAttachments,
  selectMayAttach,
  selectTransfer,
  unsavedFiles,
  unstageAll,
};
