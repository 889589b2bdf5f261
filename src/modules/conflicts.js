import { itemData } from './items/index.js';
import { partsOf } from './recordParts.js';

const SIDES = ['original', 'copy'];

// One pair for each part that either version has. What one version keeps secret is secret in both, and stays so.
const pairParts = (original, copy) => {
  const [first, second] = [original, copy].map((record) => new Map(partsOf(record).map((part) => [part.id, part])));

  return [...new Set([...first.keys(), ...second.keys()])].map((id) => {
    const parts = [first.get(id), second.get(id)];
    const secret = parts.some((part) => part?.secret);
    const [kept, edited] = parts.map((part) => part && { ...part, secret });

    return { copy: edited, differs: kept?.value !== edited?.value, id, label: (kept ?? edited).label, original: kept };
  });
};

// Only a real disagreement needs a choice. What one version alone has is kept unless the user drops it.
const firstChoices = (pairs) =>
  Object.fromEntries(
    pairs
      .filter(({ copy, differs, original }) => !differs || !copy || !original)
      .map(({ id, original }) => [id, original ? 'original' : 'copy']),
  );

const mergeItem = (original, copy, choices) => {
  const chosen = pairParts(original, copy)
    .map((pair) => pair[choices[pair.id]])
    .filter(Boolean);
  const text = (name) => chosen.find(({ id }) => id === name)?.value ?? '';
  const fields = chosen.filter(({ field }) => field).map(({ field, secret }) => ({ ...field, secret }));

  return {
    ...copy.data,
    ...original.data,
    about: text('about'),
    fields: itemData({ ...original.data, fields }).fields,
    notes: text('notes'),
    title: text('title'),
  };
};

export { firstChoices, mergeItem, pairParts, SIDES };
