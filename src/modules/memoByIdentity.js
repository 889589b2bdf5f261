// Records are immutable, so work done for one holds until it is replaced, and is freed with it.
const memoByIdentity = (compute) => {
  const cache = new WeakMap();

  return (source) => {
    let value = cache.get(source);
    if (value === undefined) cache.set(source, (value = compute(source)));

    return value;
  };
};

export { memoByIdentity };
