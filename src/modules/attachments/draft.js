// What an item's form holds until it is saved: at most one change for each attachment.
const withChange = (draft, change) => {
  const earlier = draft.find(({ id }) => id === change.id);
  const others = draft.filter((entry) => entry !== earlier);
  if (earlier?.type !== 'create') return [...others, change];
  if (change.type === 'trash') return others;

  return draft.map((entry) => (entry === earlier ? { ...entry, data: { ...entry.data, ...change.set } } : entry));
};

// The attachments as they will be after saving. One that is not saved yet has its staged `file`.
const afterChanges = (saved, draft) => [
  ...saved.flatMap((record) => {
    const { set, type } = draft.find(({ id }) => id === record.id) ?? {};

    return type === 'trash' ? [] : [set ? { ...record, data: { ...record.data, ...set } } : record];
  }),
  ...draft.filter(({ id, type }) => type === 'create' && !saved.some((record) => record.id === id)),
];

// A change that events have overtaken, such as renaming what someone else has deleted, must not block the save.
const changesOf = (draft, parent, recordOf) =>
  draft
    .filter(({ id, type }) => (type === 'create' ? !recordOf(id) : recordOf(id)?.state === 'live'))
    .map((change) => (change.type === 'create' ? { ...change, parent } : change));

export { afterChanges, changesOf, withChange };
