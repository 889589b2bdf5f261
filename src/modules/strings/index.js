import { account } from './account.js';
import { common } from './common.js';
import { family } from './family.js';
import { files } from './files.js';
import { lock } from './lock.js';
import { plans } from './plans.js';
import { sync } from './sync.js';
import { transfer } from './transfer.js';
import { vault } from './vault.js';

const TEXT = { account, common, family, files, lock, plans, sync, transfer, vault };

export { TEXT };
