import { Agent, request } from 'node:http';
import { text } from 'node:stream/consumers';

import { HEADER } from '../../../protocol/api.js';

const agent = new Agent({ keepAlive: true });

// Node's fetch costs more per call than the server does, which would hide the server's figures.
const leanCall = ({ household, server, token }, path, body, onSent) =>
  new Promise((resolve, reject) => {
    const headers = {
      authorization: `Bearer ${token}`,
      'content-type': 'application/json',
      [HEADER.household]: household,
    };

    request(server.url + path, { agent, headers, method: body ? 'POST' : 'GET' }, (response) =>
      resolve(text(response).then(JSON.parse)),
    )
      .on('error', reject)
      .end(JSON.stringify(body) ?? '', onSent);
  });

export { leanCall };
