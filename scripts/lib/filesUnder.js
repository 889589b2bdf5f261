import { readdirSync } from 'node:fs';
import { join } from 'node:path';

const filesUnder = (folder) =>
  readdirSync(folder, { recursive: true, withFileTypes: true })
    .filter((entry) => entry.isFile())
    .map(({ name, parentPath }) => join(parentPath, name));

export { filesUnder };
