// A phone runs one copy of the app, so nothing else can have its database open.
const openAlone = (open) => open();

export { openAlone };
