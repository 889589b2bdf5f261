import { paced } from '../pace.web';

test('a browser gets a task of its own between slow calls, which keep their order, results and errors', async () => {
  let now = 0;
  jest.spyOn(performance, 'now').mockImplementation(() => now);
  const started = [];
  const work = paced(async (name, ms) => {
    started.push(name);
    now += ms;
    if (name === 'bad') throw new Error('Refused');

    return name;
  });

  const calls = Promise.allSettled([work('quick', 1), work('slow', 20), work('bad', 20), work('last', 1)]);
  for (let turns = 0; turns < 20; turns += 1) await Promise.resolve();
  expect(started).toEqual(['quick', 'slow']);

  expect((await calls).map(({ reason, value }) => value ?? reason.message)).toEqual([
    'quick',
    'slow',
    'Refused',
    'last',
  ]);
  expect(started).toEqual(['quick', 'slow', 'bad', 'last']);
  jest.restoreAllMocks();
});
