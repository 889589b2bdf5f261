export { vault } from './engine';
export { openVault, selectOpening } from './opening';
export * from './records';
export * from './selectors';
export { selectSetting, setSetting } from './settings';
export { store } from './store';
