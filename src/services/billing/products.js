import { addMonths } from 'date-fns/addMonths';

// The months that each product pays for.
const PRODUCT_MONTHS = { premium_monthly: 1, premium_yearly: 12 };

const PRODUCT_IDS = Object.keys(PRODUCT_MONTHS);

const endOfPeriod = (productId, start, periods = 1) => addMonths(start, periods * PRODUCT_MONTHS[productId]).getTime();

export { endOfPeriod, PRODUCT_IDS };
