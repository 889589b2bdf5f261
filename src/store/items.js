import { createSelector } from '@reduxjs/toolkit';

import { selectLive, selectTrashed } from './records';
import { selectCategories, selectHousehold } from './selectors';
import { emergencyOf, nearExpiries, sortItems } from '../modules/items';

const selectItems = (state) => selectLive(state, 'item');

const selectItemCounts = createSelector([selectItems], (items) => {
  const counts = {};
  for (const { category } of items) counts[category] = (counts[category] ?? 0) + 1;

  return counts;
});

const selectCategoryItems = createSelector([selectItems, (_, id) => id], (items, id) =>
  sortItems(items.filter(({ category }) => category === id)),
);

const selectPinned = createSelector([selectItems], (items) => sortItems(items.filter(({ pinned }) => pinned)));

const selectNearExpiries = createSelector([selectItems, (_, today) => today], nearExpiries);

const selectEmergency = createSelector([selectItems, selectCategories], emergencyOf);

const selectEditableCategories = createSelector([selectCategories], (categories) =>
  categories.filter(({ level }) => level === 'edit'),
);

// The names that items are about, the most used first, and then the household's members.
const selectSubjects = createSelector([selectItems, selectHousehold], (items, household) => {
  const uses = new Map(household?.members.map(({ name }) => [name, 0]));
  for (const { data } of items) if (data?.about) uses.set(data.about, (uses.get(data.about) ?? 0) + 1);

  return [...uses.keys()].sort((a, b) => uses.get(b) - uses.get(a));
});

// What went with its parent comes back with it, and is not listed.
const selectTrash = createSelector([selectTrashed], (records) =>
  records.filter(({ kind, withParent }) => !withParent && kind !== 'tick').sort((a, b) => b.trashedAt - a.trashedAt),
);

export {
  selectCategoryItems,
  selectEditableCategories,
  selectEmergency,
  selectItemCounts,
  selectItems,
  selectNearExpiries,
  selectPinned,
  selectSubjects,
  selectTrash,
};
