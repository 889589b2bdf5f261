class Slot {
  constructor(read) {
    this.read = read;
  }
}

const slotsFor = (sample) =>
  new Proxy(sample, {
    get: (_, name) =>
      Array.isArray(sample[name])
        ? sample[name].map((_, index) => new Slot((values) => values[name][index]))
        : new Slot((values) => values[name]),
  });

// For a `db` that can: runs SQL at once and gives its rows, or gives undefined if it has to wait its turn.
const shortcuts = new WeakMap();

// Building a query costs more than SQLite takes to run it, so those on the path of every push and pull are built once.
// One whose values hold a list names it, and is built once for each length.
const prepared = (build, list) => {
  const compiled = new Map();

  return async (db, values) => {
    const shape = `${db.getExecutor().adapter.constructor.name} ${values[list]?.length}`;
    if (!compiled.has(shape)) compiled.set(shape, build(db, slotsFor(values)).compile());

    const query = compiled.get(shape);
    const parameters = query.parameters.map((value) => (value instanceof Slot ? value.read(values) : value));

    return shortcuts.get(db)?.(query.sql, parameters) ?? (await db.executeQuery({ ...query, parameters })).rows;
  };
};

export { prepared, shortcuts };
