export { createVault } from './createVault.js';
