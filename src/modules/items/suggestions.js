import { YES } from './templates/index.js';

const suggest = (id, categoryKind, template, title, values = {}) => ({ categoryKind, id, template, title, values });

// What families usually keep in each category. `values` fills fields of the template, by key.
const SUGGESTIONS = [
  suggest('water', 'home_utilities', 'shutoff', 'Water shutoff', { utility: 'Water' }),
  suggest('wifi', 'home_utilities', 'wifi', 'Home Wi-Fi'),
  suggest('gas', 'home_utilities', 'shutoff', 'Gas shutoff', { utility: 'Gas' }),
  suggest('power', 'home_utilities', 'shutoff', 'Main power switch', { utility: 'Electricity' }),
  suggest('alarm', 'home_utilities', 'code', 'Alarm code'),
  suggest('emergencyContact', 'emergency_medical', 'contact', 'Emergency contact', { emergency: YES }),
  suggest('profile', 'emergency_medical', 'medical', 'Medical profile'),
  suggest('healthCover', 'emergency_medical', 'healthInsurance', 'Health insurance'),
  suggest('plan', 'emergency_medical', 'plan', 'Our emergency plan'),
  suggest('bank', 'financial_legal', 'bank', 'Main bank account'),
  suggest('homeCover', 'financial_legal', 'insurance', 'Home insurance', { kind: 'Home' }),
  suggest('will', 'financial_legal', 'legal', 'Will', { kind: 'Will' }),
  suggest('safe', 'financial_legal', 'safe', 'Deposit box'),
  suggest('mortgage', 'mortgage', 'mortgage', 'Our mortgage'),
  suggest('lender', 'mortgage', 'login', 'Lender’s website'),
  suggest('deed', 'mortgage', 'legal', 'Deed', { kind: 'Deed' }),
  suggest('plumber', 'services', 'contact', 'Plumber', { emergency: YES }),
  suggest('electrician', 'services', 'contact', 'Electrician'),
  suggest('doctor', 'services', 'contact', 'Family doctor', { emergency: YES }),
  suggest('school', 'services', 'contact', 'School office'),
  suggest('babysitter', 'procedures', 'babysitter', 'For the babysitter'),
  suggest('mornings', 'procedures', 'routine', 'School mornings'),
  suggest('bins', 'procedures', 'routine', 'Rubbish and recycling'),
  suggest('passport', 'travel_accounts', 'identity', 'Passport'),
  suggest('travelCover', 'travel_accounts', 'insurance', 'Travel insurance', { kind: 'Travel' }),
  suggest('airline', 'travel_accounts', 'login', 'Airline account'),
];

const suggestionsFor = (kind) => SUGGESTIONS.filter(({ categoryKind }) => categoryKind === kind);

const suggestionOf = (id) => SUGGESTIONS.find((suggestion) => suggestion.id === id);

export { suggestionOf, suggestionsFor };
