import { HEADER } from '../../../protocol/api';
import { failure } from '../../modules/failure';

const uploadHeaders = (headers) => ({ ...headers, 'content-type': 'application/octet-stream' });

// A proxy or a hotel's sign-in page can answer 200 without the file having arrived.
const apiAnswer = (status, headerNames) => {
  if (!headerNames.some((name) => name.toLowerCase() === HEADER.version)) throw failure('offline');

  return { status };
};

export { apiAnswer, uploadHeaders };
