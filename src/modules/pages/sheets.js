import { formatDay } from '../days.js';
import { blockOf, isPicture } from './blocks.js';
import { emergencyOf, sortItems } from '../items/index.js';
import { TEXT } from '../strings/index.js';

const { pages } = TEXT.transfer;

const childrenBy = (records) => {
  const children = new Map();
  for (const record of records.filter(({ parent }) => parent)) {
    if (!children.has(record.parent)) children.set(record.parent, []);
    children.get(record.parent).push(record);
  }

  return (id) => children.get(id) ?? [];
};

const captionOf = (household, day) => `${household.name} · ${formatDay(day)}`;

const byCategory = (household, records) =>
  household.categories.map((category) => ({
    heading: TEXT.common.categoryName(category),
    records: ['item', 'checklist', 'trip', 'payment'].flatMap((kind) =>
      sortItems(records.filter((record) => record.category === category.id && record.kind === kind)),
    ),
  }));

const emergencyGroups = (household, records) => {
  const items = records.filter(({ kind }) => kind === 'item');
  const { contacts, people, plans, shutoffs } = emergencyOf(items, household.categories);

  return [
    { heading: pages.shutoffs, records: shutoffs },
    { heading: pages.contacts, records: contacts },
    ...people.map(({ items: own, name }) => ({ heading: pages.medical(name), records: own })),
    { heading: pages.plans, records: plans },
  ];
};

// What a sitter or a guest is usually given leads both the list to tick and the sheet. The rest follows by category.
const handOverGroups = (household, records) => {
  const items = records.filter(({ kind }) => kind === 'item');
  const having = (template) => sortItems(items.filter(({ data }) => data.template === template));
  const { contacts } = emergencyOf(items, household.categories);
  const first = new Set([...having('babysitter'), ...having('allergy'), ...contacts, ...having('wifi')]);
  const others = records.filter((record) => !first.has(record));

  return [{ heading: pages.essentials, records: [...first] }, ...byCategory(household, others)];
};

const sectionsOf = (groups, toBlock) =>
  groups
    .filter(({ records }) => records.length)
    .map(({ heading, records }) => ({ blocks: records.map(toBlock), heading }));

// `records` are live and readable. `picks` holds, by id, the marks of the extras that were ticked for each record on
// the sheet. Checklists print unticked, for whoever gets the sheet.
const handOverSheet = ({ day, emergency, household, intro, picks, records, title }) => {
  const childrenOf = childrenBy(records.filter(isPicture));
  const picked = records.filter(({ id }) => picks[id]);
  const groups = (emergency ? emergencyGroups : handOverGroups)(household, picked);

  return {
    caption: captionOf(household, day),
    intro,
    sections: sectionsOf(groups, (record) =>
      blockOf(record, childrenOf(record.id), (mark) => picks[record.id].includes(mark)),
    ),
    title,
  };
};

// `paths` gives each attachment's place in the export, by id.
const binderSheet = ({ day, household, paths, records }) => {
  const childrenOf = childrenBy(records);

  const toBlock = (record) => {
    const children = childrenOf(record.id);
    const block = blockOf(record, children, () => true);
    const files = children
      .filter(({ id }) => paths.has(id))
      .map(({ data, id }) => ({
        href: paths.get(id).split('/').map(encodeURIComponent).join('/'),
        label: pages.file,
        value: data.name,
      }));

    return { ...block, pictures: [], rows: [...(block.rows ?? []), ...files] };
  };

  return {
    caption: captionOf(household, day),
    intro: pages.binderIntro,
    sections: sectionsOf(byCategory(household, records), toBlock),
    title: pages.binder,
  };
};

const recoverySheet = ({ account, day, words }) => ({
  caption: [account.name, formatDay(day)].filter(Boolean).join(' · '),
  intro: pages.recoveryIntro,
  sections: [
    {
      blocks: [
        {
          rows: [
            { exact: true, label: pages.email, value: account.email },
            { exact: true, label: pages.server, value: account.server },
            { label: pages.withSync, value: pages.withSyncText },
            { label: pages.withBackup, value: pages.withBackupText },
          ].filter(({ value }) => value),
          title: pages.newDevice,
        },
      ],
    },
  ],
  title: pages.recovery,
  words,
});

export { binderSheet, childrenBy, emergencyGroups, handOverGroups, handOverSheet, recoverySheet };
