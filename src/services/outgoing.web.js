// A browser hands files over from memory, so none are left behind.
const wipeOutgoing = () => {};

export { wipeOutgoing };
