// An ancestry maps each device to its last write counter. True also when the two are the same.
const descends = (copy, other) =>
  Object.keys(other.ancestry).every((device) => copy.ancestry[device] >= other.ancestry[device]);

const joinAncestry = (first, second) => {
  const joined = { ...first };
  for (const device of Object.keys(second)) joined[device] = Math.max(joined[device] ?? 0, second[device]);

  return joined;
};

export { descends, joinAncestry };
