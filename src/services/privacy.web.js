// A browser has no such setting. The app's own cover goes up when the tab is hidden.
const hideFromSwitcher = async () => undefined;

export { hideFromSwitcher };
