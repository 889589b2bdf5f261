import { vault } from './engine';
import { selectHousehold } from './selectors';

const selectIsAdmin = (state) => selectHousehold(state)?.role === 'admin';

const selectIsShared = (state) => selectHousehold(state)?.members.length > 1;

const selectIsLastAdmin = (state) =>
  selectIsAdmin(state) && selectHousehold(state).members.filter(({ role }) => role === 'admin').length === 1;

const exposureName = (member) => `exposed/${member}`;

// Notes which items the member could open, since the roster no longer tells once they are gone.
const removeMember = async (member) => {
  await vault.syncNow();
  const open = vault.getState().household.categories.filter(({ readers }) => readers.includes(member));
  const items = vault
    .getRecords()
    .filter(({ category, kind }) => kind === 'item' && open.some(({ id }) => id === category));

  await vault.removeMember(member);
  await vault.writeLocal(
    exposureName(member),
    items.map(({ id }) => id),
  );
};

// Undefined unless this device made the removal.
const readExposure = (member) => vault.readLocal(exposureName(member));

export { readExposure, removeMember, selectIsAdmin, selectIsLastAdmin, selectIsShared };
