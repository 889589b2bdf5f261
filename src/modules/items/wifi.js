import { fieldOf } from './fields.js';
import { SECURITY, YES } from './templates/index.js';

const escaped = (text) => text.replace(/[\\;,:"]/g, '\\$&');

// Far above what Wi-Fi allows (32 and 64), and far below what a QR code can hold.
const MAX_CHARS = 256;

// The text of a code that joins the network, or undefined while the item lacks what joining needs.
const wifiCode = (data) => {
  if (data.template !== 'wifi') return undefined;

  const [network, password, security, hidden] = ['network', 'password', 'security', 'hidden'].map(
    (key) => fieldOf(data, key)?.value ?? '',
  );
  const open = security === SECURITY.open;
  if (!network || (!open && !password) || network.length + password.length > MAX_CHARS) return undefined;

  const type = open ? 'nopass' : security === SECURITY.wep ? 'WEP' : 'WPA';

  return `WIFI:T:${type};S:${escaped(network)};${open ? '' : `P:${escaped(password)};`}${
    hidden === YES ? 'H:true;' : ''
  };`;
};

export { wifiCode };
