import { REFUSALS } from '../../../protocol/api.js';
import { common } from '../strings/common.js';

const REASONS = [...Object.keys(REFUSALS), 'bad-phrase', 'damaged', 'disk-full', 'offline', 'wrong-phrase'];

test('every reason has a sentence of its own', () => {
  const sentences = [new Error('unforeseen'), ...REASONS.map((reason) => ({ reason }))].map(common.problem);

  expect(new Set(sentences).size).toBe(REASONS.length + 1);
});

test('a bad phrase names the word, or the count', () => {
  expect(common.problem({ position: 7, reason: 'bad-phrase' })).toMatch(/^Word 7 /);
  expect(common.problem({ count: 0, reason: 'bad-phrase' })).toMatch(/has 0\.$/);
});
