const field = (key, label, kind = 'text', others = {}) => ({ key, kind, label, secret: false, ...others });

const secret = (key, label, kind = 'code') => field(key, label, kind, { secret: true });

const choice = (key, label, options) => field(key, label, 'choice', { options });

const YES = 'Yes';
const NO = 'No';

export { choice, field, NO, secret, YES };
