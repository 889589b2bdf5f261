// Eleven whole digits and a currency's decimals, four at most, are shown without rounding.
const AMOUNT = /^(\d{0,11})(?:[.,](\d*))?$/;

const formats = new Map();

const formatOf = (currency) => {
  if (!formats.has(currency)) formats.set(currency, new Intl.NumberFormat(undefined, { currency, style: 'currency' }));

  return formats.get(currency);
};

const isCurrency = (text) => /^[A-Z]{3}$/.test(text);

const decimalsOf = (currency) => formatOf(currency).resolvedOptions().maximumFractionDigits;

// Gives exact decimal text, or undefined. "1,250" could mean two things, so thousands separators are refused.
const parseAmount = (text, currency) => {
  const [, whole = '', fraction = ''] = AMOUNT.exec(text.replace(/\s/g, '')) ?? [];
  const decimals = decimalsOf(currency);
  if (!/[1-9]/.test(whole + fraction) || fraction.length > decimals) return undefined;

  return decimals ? `${Number(whole)}.${fraction.padEnd(decimals, '0')}` : `${Number(whole)}`;
};

const formatAmount = ({ amount, currency }) => formatOf(currency).format(Number(amount));

export { decimalsOf, formatAmount, isCurrency, parseAmount };
