import { createSelector } from '@reduxjs/toolkit';

import { selectEditableCategories } from './items';
import { selectLive } from './records';
import { byDate } from '../modules/days';

const selectKind = (kind) => (state) => selectLive(state, kind);

const sorted = (kind, order) => createSelector(selectKind(kind), (records) => [...records].sort(order));

const selectChecklists = sorted('checklist', (a, b) => (a.data?.title ?? '').localeCompare(b.data?.title ?? ''));
const selectPayments = sorted('payment', byDate('nextDue'));
const selectTrips = sorted('trip', byDate('startDate'));

const selectReadablePayments = createSelector(selectPayments, (payments) => payments.filter(({ data }) => data));

// By checklist id, the set of its ticked entries.
const selectTicked = createSelector(selectKind('tick'), (ticks) => {
  const ticked = {};
  for (const { data, parent } of ticks) if (data?.done) (ticked[parent] ??= new Set()).add(data.entry);

  return ticked;
});

const selectMayEdit = (state, record) => selectEditableCategories(state).some(({ id }) => id === record?.category);

export { selectChecklists, selectMayEdit, selectPayments, selectReadablePayments, selectTicked, selectTrips };
