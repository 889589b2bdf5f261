class Slot {
  constructor(name) {
    this.name = name;
  }
}

const SLOTS = new Proxy({}, { get: (_, name) => new Slot(name) });

// Building a query costs more than SQLite takes to run it, so those on the path of every push and pull are built once.
const prepared = (build) => {
  const compiled = new WeakMap();

  return async (db, values) => {
    const { adapter } = db.getExecutor();
    if (!compiled.has(adapter.constructor)) compiled.set(adapter.constructor, build(db, SLOTS).compile());

    const query = compiled.get(adapter.constructor);
    const parameters = query.parameters.map((value) => (value instanceof Slot ? values[value.name] : value));

    return (await db.executeQuery({ parameters, query: query.query, queryId: query.queryId, sql: query.sql })).rows;
  };
};

export { prepared };
