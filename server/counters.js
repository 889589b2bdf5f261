// Adds one to a count that starts again after `windowMs`. It is in the database, so it holds across processes.
const tally = ({ db, now }, name, windowMs) => {
  const fresh = { count: 1, expiresAt: now() + windowMs };

  return db
    .insertInto('counters')
    .values({ ...fresh, name })
    .onConflict((conflict) =>
      conflict.column('name').doUpdateSet((row) => {
        const restartOr = (column, value) =>
          row
            .case()
            .when('counters.expiresAt', '<=', now())
            .then(row.ref(`excluded.${column}`))
            .else(value)
            .end();

        return {
          count: restartOr('count', row('counters.count', '+', 1)),
          expiresAt: restartOr('expiresAt', row.ref('counters.expiresAt')),
        };
      }),
    )
    .returning(['count', 'expiresAt'])
    .executeTakeFirstOrThrow();
};

export { tally };
