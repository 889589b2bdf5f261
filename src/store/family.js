import { vault } from './engine';
import { selectHousehold } from './selectors';

const selectIsAdmin = (state) => selectHousehold(state)?.role === 'admin';

const selectIsShared = (state) => selectHousehold(state)?.members.length > 1;

const selectIsLastAdmin = (state) =>
  selectIsAdmin(state) && selectHousehold(state).members.filter(({ role }) => role === 'admin').length === 1;

// Whoever replaced their identity, or rejoined under a new one, is both a former member and a present one.
const hasReturned = ({ members, names }, former) => members.some(({ name }) => name === names[former]);

const exposureName = (member) => `exposed/${member}`;

// Notes which items the member could open, since the roster no longer tells once they are gone.
const shutOut = async (member, change) => {
  await vault.syncNow();
  const open = vault.getState().household.categories.filter(({ readers }) => readers.includes(member));
  const items = vault
    .getRecords()
    .filter(({ category, kind }) => kind === 'item' && open.some(({ id }) => id === category));

  await change();
  await vault.writeLocal(
    exposureName(member),
    items.map(({ id }) => id),
  );
};

const removeMember = (member) => shutOut(member, () => vault.removeMember(member));

const replaceIdentity = () => shutOut(vault.getState().account.member, () => vault.replaceIdentity());

// Undefined unless this device made the removal.
const readExposure = (member) => vault.readLocal(exposureName(member));

export { hasReturned, readExposure, removeMember, replaceIdentity, selectIsAdmin, selectIsLastAdmin, selectIsShared };
