const lockReducer = (state = { away: false, locked: false }) => state;

const selectLocked = (state) => state.lock.locked;

const selectCovered = (state) => state.lock.locked || state.lock.away;

export { lockReducer, selectCovered, selectLocked };
