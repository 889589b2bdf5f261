import { request } from 'node:http';
import { json } from 'node:stream/consumers';

import { HEADER } from '../../../protocol/api.js';

// Unlike fetch, it says when the request has left.
const leanGet = ({ household, server, token }, path, onSent) =>
  new Promise((resolve, reject) => {
    const headers = { authorization: `Bearer ${token}`, [HEADER.household]: household };

    request(server.url + path, { headers }, (response) => resolve(json(response)))
      .on('error', reject)
      .end(onSent);
  });

export { leanGet };
