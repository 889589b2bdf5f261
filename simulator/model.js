import assert from 'node:assert/strict';

const LACKS_FILE = ['downloading', 'queued', 'waiting'];

// What users did, kept with no help from the engine. Each save writes a token that no other save has, as its title
// or its file's name.
const tokenOf = ({ data }) => data?.title ?? data?.name;

const mayRead = (head, member, category) => {
  const role = head.members[member]?.role;

  return role === 'admin' || ['view', 'edit'].includes(head.categories[category]?.access[role]);
};

// A record and all that grew from it. It is `forked` once two saves have replaced the same one.
const newLine = (category) => ({
  deleted: false,
  forked: false,
  hasChild: false,
  moves: [],
  places: new Set([category]),
  refiled: false,
});

// With its file, if it has one.
const holds = ({ device }, token) => {
  const { sync, transfers } = device.getState();

  return [...device.getRecords(), ...sync.refused].some(
    (record) => tokenOf(record) === token && !LACKS_FILE.includes(transfers[record.id]?.state),
  );
};

const createModel = () => {
  const saves = new Map();
  // Each loss of a category, in order.
  const losses = [];
  const model = {
    // Why a token may be missing at the end: a user's own act.
    excuse: (token, why) => saves.has(token) && (saves.get(token).excuse ??= why),
    // Dates that were marked paid, by anyone and by the founder, and entries that only the founder has ticked.
    paid: new Map(),
    // True once phones may have gone separate ways: the server was restored, or sync was turned off.
    parted: false,
    saves,
    ticks: new Map(),
  };

  model.save = (phone, details) => {
    const token = `t${saves.size}`;
    saves.set(token, { earlierMoves: details.line.moves.length, orphaned: [], phone, ...details });

    return token;
  };

  model.move = (phone, line, category) => {
    line.moves.push({ category, phone });
    line.places.add(category);
  };

  const lostSight = (phone, { line }, since = 0) =>
    losses.slice(since).some((loss) => loss.phone === phone && line.places.has(loss.category));
  model.shutOut = (phone, categories) => losses.push(...categories.map((category) => ({ category, phone })));
  model.isShutOut = (save) => lostSight(save.phone, save);

  // A save whose author had already lost it with its category depends, after a restore, on the phones that hold it.
  model.serverRestored = (phones) => {
    model.parted = true;
    saves.forEach((save, token) => {
      if (!model.isShutOut(save) || holds(save.phone, token)) return;
      save.orphaned.push({ holders: phones.filter((phone) => holds(phone, token)), since: losses.length });
    });
  };
  model.isExcused = (save) =>
    save.excuse || save.orphaned.some(({ holders, since }) => holders.every((phone) => lostSight(phone, save, since)));

  // Every pull is checked against the roster that the server itself names.
  const heads = new Map();
  model.learn = (hash, body) => heads.set(hash, JSON.parse(body));
  model.watch = async (phone, url, response) => {
    if (!url.includes('/sync?') || !response.ok) return;

    const { entries, grants, head, records } = await response.clone().json();
    if (entries.length > 0) model.learn(head, entries.at(-1).body);

    const { member } = phone.device.getState().account;
    const closed =
      heads.has(head) && [...records, ...grants].find(({ category }) => !mayRead(heads.get(head), member, category));
    if (closed && heads.get(head).members[member])
      model.leak = `${phone.name} was sent something from a closed category`;
  };

  // A save belongs where it was made, or where a move took it that its own phone had not made before.
  const belongs = ({ earlierMoves, line, madeIn, phone }, category) =>
    model.parted
      ? line.places.has(category)
      : category === madeIn ||
        line.moves.some((move, index) => move.category === category && (move.phone !== phone || index >= earlierMoves));

  // Content may show only where a user has put it, and only to a member who can see that category.
  model.checkSight = (phone) => {
    const categories = phone.device.getState().household?.categories.map(({ id }) => id) ?? [];
    assert(!model.leak, model.leak);

    // A move to a category that has since closed is refused. Its author's phone alone shows what was typed after it, as
    // unsent, where the record was.
    const staysPut = (save, { category, unsent }) =>
      unsent && save.phone === phone && !categories.includes(save.madeIn) && save.line.places.has(category);

    for (const record of phone.device.getRecords()) {
      const save = saves.get(tokenOf(record));
      assert(categories.includes(record.category), `${phone.name} shows a record of a closed category`);
      assert(
        !save || belongs(save, record.category) || staysPut(save, record),
        `${tokenOf(record)} is in a category where nobody put it`,
      );
    }
  };

  return model;
};

export { createModel, newLine, tokenOf };
