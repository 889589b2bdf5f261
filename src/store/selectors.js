const part = (name) => (state) => state.view.state[name];

const selectAccount = part('account');
const selectHousehold = part('household');
const selectJoining = part('joining');
const selectPlan = part('plan');
const selectRemoved = part('removed');
const selectStage = part('stage');
const selectSync = part('sync');
const selectTransfers = part('transfers');

const NO_CATEGORIES = [];

const selectCategories = (state) => selectHousehold(state)?.categories ?? NO_CATEGORIES;

const selectCategory = (state, id) => selectCategories(state).find((category) => category.id === id);

export {
  selectAccount,
  selectCategories,
  selectCategory,
  selectHousehold,
  selectJoining,
  selectPlan,
  selectRemoved,
  selectStage,
  selectSync,
  selectTransfers,
};
