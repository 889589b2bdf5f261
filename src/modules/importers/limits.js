import { MB } from '../../../protocol/limits.js';

const IMPORT_LIMITS = { brokenRows: 100, columns: 100, rows: 10000, textBytes: 10 * MB };

export { IMPORT_LIMITS };
