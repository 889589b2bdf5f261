import { ports } from '../services/ports';
import { createVault } from '../vault';

const vault = createVault(ports);

export { vault };
