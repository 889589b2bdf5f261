import { readServerAddress } from './serverAddress.js';
import { INVITE_ALPHABET, INVITE_LENGTH } from '../../protocol/api.js';

const CODE = new RegExp(`^[${INVITE_ALPHABET}]{${INVITE_LENGTH}}$`);
const WEB_LINK = /(https?:\/\/[^\s/]+)\/join#(\w+)/;
const APP_LINK = /household:\/\/join\/?\?(\S+)/;

// The code follows the #, which a browser sends to no server and no proxy's log.
const webLink = ({ code, server }) => `${server}/join#${code}`;

const appLink = ({ code, server }) => `household://join?${new URLSearchParams({ code, server })}`;

const spacedCode = (code) => `${code.slice(0, INVITE_LENGTH / 2)} ${code.slice(INVITE_LENGTH / 2)}`;

const linkIn = (text) => {
  const [, origin, code] = WEB_LINK.exec(text) ?? [];
  if (code) return { code, server: origin };

  const [, query] = APP_LINK.exec(text) ?? [];

  return query && Object.fromEntries(new URLSearchParams(query));
};

// Takes a code in any case and spacing, or any text that holds an invite link. Gives `{ code, server }` or undefined.
const readInvite = (text) => {
  const { code = '', server } = linkIn(text) ?? { code: text };
  const plain = code.replace(/[\s-]/g, '').toUpperCase();
  // Sign in applies this build's own rule to the address before anything is sent there.
  const { origin, problem } = server ? readServerAddress(server, { development: true }) : {};

  return CODE.test(plain) && !problem ? { code: plain, server: origin } : undefined;
};

export { appLink, readInvite, spacedCode, webLink };
