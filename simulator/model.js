import assert from 'node:assert/strict';

// What users did, kept with no help from the engine. Each save writes a token that no other save has, as its title
// or its file's name.
const tokenOf = ({ data }) => data?.title ?? data?.name;

const mayRead = (head, member, category) => {
  const role = head.members[member]?.role;

  return role === 'admin' || ['view', 'edit'].includes(head.categories[category]?.access[role]);
};

const createModel = () => {
  const saves = new Map();
  const model = {
    // Why a token may be missing at the end. Only a user's own act, or the documented double failure, excuses one.
    excuse: (token, why) => saves.has(token) && (saves.get(token).excuse ??= why),
    // Dates that were marked paid, by anyone and by the founder, and entries that only the founder has ticked.
    paid: new Map(),
    saves,
    ticks: new Map(),
  };

  model.save = (phone, details) => {
    const token = `t${saves.size}`;
    saves.set(token, { closed: [], phone, ...details });

    return token;
  };

  // An edit is gone for good only if the server lost it and its author's phone also lost a category that it was in.
  model.serverRestored = () => saves.forEach((save) => (save.rolledBack = true));
  model.shutOut = (phone, categories) =>
    saves.forEach((save) => save.phone === phone && save.closed.push(...categories));
  model.isShutOut = ({ closed, places }) => closed.some((category) => places.has(category));
  model.isExcused = (save) => save.excuse || (save.rolledBack && model.isShutOut(save));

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

  // Content may show only where a user has put it, and only to a member who can see that category.
  model.checkSight = (phone) => {
    const categories = phone.device.getState().household?.categories.map(({ id }) => id) ?? [];
    assert(!model.leak, model.leak);

    for (const record of phone.device.getRecords()) {
      const places = saves.get(tokenOf(record))?.places;
      assert(categories.includes(record.category), `${phone.name} shows a record of a closed category`);
      assert(!places || places.has(record.category), `${tokenOf(record)} is in a category where nobody put it`);
    }
  };

  return model;
};

export { createModel, tokenOf };
