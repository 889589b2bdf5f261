import { formOf, itemData, newForm, suggestionOf, templateOf, YES } from '../../../modules/items';
import { vault } from '../../../store';
import { listDrafts } from '../../../store/drafts';

const newDraft = ({ category: asked, suggestion, template }) => {
  const editable = vault.getState().household.categories.filter(({ level }) => level === 'edit');
  const suggested = suggestionOf(suggestion);
  const kinds = [suggested?.categoryKind, ...templateOf(template).categories];
  const [usual] = kinds.flatMap((kind) => editable.filter((each) => each.kind === kind));
  const category = editable.find(({ id }) => id === asked) ?? usual ?? editable[0];
  const values = category?.kind === 'emergency_medical' ? { emergency: YES } : {};
  const form = newForm(suggested ?? { template, values });

  return { base: itemData(form), category: category?.id, files: [], form, id: vault.newId(), isNew: true };
};

// `base` is the data that the editor first opened. A draft keeps it, so that a change that arrives before the draft
// is saved, however much later, is never overwritten.
const openDraft = async ({ id, ...others }) => {
  if (!id) return newDraft(others);

  const kept = (await listDrafts()).find((draft) => draft.id === id);
  if (kept) return { ...kept, resumed: true };

  const { category, data } = vault.getRecord(id) ?? {};

  return data && { base: data, category, files: [], form: formOf(data), id, isNew: false };
};

export { openDraft };
