import { mapInSlices } from '../slices.js';

afterEach(() => jest.restoreAllMocks());

test('slow work lets a timer run between its slices, reports progress and keeps its order', async () => {
  const seen = [];
  let now = 0;
  jest.spyOn(Date, 'now').mockImplementation(() => now);
  setTimeout(() => seen.push('timer'));

  const slow = (letter, index) => {
    now += 5;
    seen.push(letter);

    return `${index}${letter}`;
  };

  expect(await mapInSlices([...'abcd'], slow, (fraction) => seen.push(fraction))).toEqual(['0a', '1b', '2c', '3d']);
  expect(seen).toEqual(['a', 'b', 0.5, 'timer', 'c', 'd']);
});
