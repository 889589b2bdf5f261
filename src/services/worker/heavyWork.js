import { expose } from 'comlink';

import { openPicture } from './canvas';
import { webCrypto } from './webCrypto';

expose({ ...webCrypto, openPicture });
postMessage('ready');
