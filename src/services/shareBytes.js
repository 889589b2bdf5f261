import { shareFile } from './fileOut';
import { rethrowDiskFull } from './modules/diskFull';

const shareBytes = (bytes, file) => shareFile(file, (sink) => sink(bytes)).catch(rethrowDiskFull);

export { shareBytes };
