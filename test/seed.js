import { itemData, templateFields, templateOf } from '../src/modules/items/index.js';
import { categoryId } from '../src/vault/testing/index.js';

// `values` fills the template's fields by key. `fields` adds fields of the user's own.
const describeItem = ({ category, fields = [], pinned, template = 'note', values = {}, ...others }) => {
  const filled = Object.entries(values).map(([name, value]) => {
    const { key, kind, label, secret } = templateFields(template).find(({ key }) => key === name);

    return { key, kind, label, secret, value };
  });

  return {
    kind: 'item',
    category: category ?? templateOf(template).categories[0],
    data: itemData({ ...others, fields: [...filled, ...fields], template }),
    pinned,
  };
};

// Each record is `{ kind, data, pinned, file }`, with a `parent` or a `category`: its kind or its id. Gives their ids.
const addRecords = async (vault, records) => {
  const changes = records.map(({ category, pinned = false, ...record }) => ({
    ...record,
    ...(category && { category: categoryId(vault, category) ?? category }),
    id: vault.newId(),
    pinned,
    type: 'create',
  }));
  if (changes.length > 0) await vault.apply(changes);

  return changes.map(({ id }) => id);
};

const addItems = (vault, items) => addRecords(vault, items.map(describeItem));

const addAttachment = async (vault, parent, { bytes, mime, name }) => {
  const file = await vault.stageFile(bytes);
  const [id] = await addRecords(vault, [
    { kind: 'attachment', data: { mime, name, size: bytes.length }, file, parent },
  ]);

  return id;
};

export { addAttachment, addItems, addRecords, categoryId };
