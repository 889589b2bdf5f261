import { accountRoutes } from './account';
import { familyRoutes } from './family';
import { filesRoutes } from './files';
import { plansRoutes } from './plans';
import { syncRoutes } from './sync';
import { transferRoutes } from './transfer';
import { vaultRoutes } from './vault';

const ROUTES = [vaultRoutes, plansRoutes, accountRoutes, filesRoutes, syncRoutes, familyRoutes, transferRoutes].flat();

export { ROUTES };
