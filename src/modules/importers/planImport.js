import { COUNTED } from '../../../protocol/limits.js';
import { titleOf } from '../items/index.js';
import { TEXT } from '../strings/index.js';

const isEditable = ({ level }) => level === 'edit';
const hidesFromTeens = ({ access }) => access.teen === 'none';

const defaultCategory = (categories) => {
  const editable = categories.filter(isEditable);

  return editable.find(hidesFromTeens) ?? editable.find(({ kind }) => kind === 'financial_legal') ?? editable[0];
};

// A readable export keeps its categories where this member can write to them, or is an admin and can add them.
const keptCategory = (wanted, { categories, role }) => {
  const own = categories.find(({ kind, name }) => kind === wanted.kind && (kind !== 'custom' || name === wanted.name));
  if (own) return isEditable(own) ? own : undefined;

  return wanted.kind === 'custom' && role === 'admin' ? wanted : undefined;
};

const placeOf = ({ category, parent }, household, chosen) => {
  if (parent) return { category: undefined };

  const kept = category && keptCategory(category, household);

  return kept ? { category: kept, placed: 'kept' } : { category: chosen, placed: 'chosen' };
};

// Each imported record remembers its `origin`, so it is known again even after it has been edited or moved.
const planImport = ({ entries, skipped }, { chosen, household, plan, records }) => {
  const held = new Map();
  for (const { data, id, state } of records) {
    if (state === 'live') held.set(id, id).set(data?.origin ?? id, id);
  }

  const fresh = [];
  const known = [];
  const ids = new Map();

  for (const entry of entries) {
    const existing = held.get(entry.id) ?? held.get(entry.data.origin);

    if (existing) {
      ids.set(entry.id, existing);
      known.push({ reason: TEXT.transfer.skips.present, row: entry.row, title: titleOf(entry) });
    } else fresh.push({ ...entry, ...placeOf(entry, household, chosen) });
  }

  const overLimit = Object.entries(COUNTED)
    .map(([kind, total]) => ({
      adding: fresh.filter((entry) => entry.kind === kind).length,
      room: Math.max(0, plan.limits[total] - plan.totals[total]),
      total,
    }))
    .find(({ adding, room }) => adding > room);

  return { fresh, ids, overLimit, skipped: [...skipped, ...known].sort((a, b) => a.row - b.row) };
};

export { defaultCategory, isEditable, planImport };
