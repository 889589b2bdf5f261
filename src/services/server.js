export { defaultServer } from './defaultServer';
