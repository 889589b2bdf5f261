import { lruMemoize } from '@reduxjs/toolkit';

const NONE = [];
const COPIES = 'copies';
const TRASH = 'trash';

const isSameList = (a, b) => a?.length === b.length && a.every((record, index) => record === b[index]);

let lastGroups = new Map();

// One pass files each record under its kind, its parent and the conflict copies, or in the trash. A list that did not
// change keeps its identity, so that ticking a box does not redraw 5,000 items.
const groupRecords = lruMemoize((records) => {
  const groups = new Map();
  const file = (key, record) => (groups.get(key) ?? groups.set(key, []).get(key)).push(record);

  for (const record of records) {
    const live = record.state === 'live';

    file(live ? record.kind : TRASH, record);
    if (live && record.parent) file(record.parent, record);
    if (live && record.conflictOf && !record.locked) file(COPIES, record);
  }
  groups.forEach((list, key) => isSameList(lastGroups.get(key), list) && groups.set(key, lastGroups.get(key)));

  return (lastGroups = groups);
});

const indexRecords = lruMemoize((records) => {
  const index = new Map();
  records.forEach((record) => index.set(record.id, record));

  return index;
});

const selectRecords = (state) => state.view.records;

const selectRecord = (state, id) => indexRecords(selectRecords(state)).get(id);

const selectGroup = (state, key) => groupRecords(selectRecords(state)).get(key) ?? NONE;

const selectLive = (state, kind) => selectGroup(state, kind);

const selectChildren = (state, parent) => selectGroup(state, parent);

const selectCopies = (state) => selectGroup(state, COPIES);

const selectTrashed = (state) => selectGroup(state, TRASH);

export { selectChildren, selectCopies, selectLive, selectRecord, selectRecords, selectTrashed };
