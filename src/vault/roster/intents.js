const CUSTOM_ACCESS = { adult: 'edit', teen: 'none' };

const newCategory = (kind, access) => ({ access, keys: [], kind, stale: false });

// `meta.intents` lists custom categories that were added here and are not in the roster yet. They are usable at once.
const intendedHead = ({ intents, roster }) => {
  if (!roster || intents.length === 0) return roster?.head;

  const added = Object.fromEntries(intents.map((id) => [id, newCategory('custom', CUSTOM_ACCESS)]));

  return { ...roster.head, categories: { ...added, ...roster.head.categories } };
};

const categoryOfKind = (head, kind) => Object.keys(head.categories).find((id) => head.categories[id].kind === kind);

const householdCategory = (head) => categoryOfKind(head, 'household');

export { categoryOfKind, householdCategory, intendedHead, newCategory };
