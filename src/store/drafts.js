import { vault } from './engine';
import { createLock } from '../vault/async';

const NAME = 'itemDrafts';

// In turn, so that a late write cannot bring back a draft that was saved or discarded.
const inTurn = createLock();

const read = async () => (await vault.readLocal(NAME)) ?? {};

// A new item that exists was saved just before the app was killed. A category that was taken away shows nothing.
const isOpen = ({ category, id, isNew }) => {
  const record = vault.getRecord(id);

  return isNew
    ? !record
    : vault.getState().household?.categories.some((each) => each.id === (record?.category ?? category));
};

const listDrafts = () => inTurn(async () => Object.values(await read()).filter(isOpen));

const keepDraft = (draft) => inTurn(async () => vault.writeLocal(NAME, { ...(await read()), [draft.id]: draft }));

const dropDraft = (id) =>
  inTurn(async () => {
    const { [id]: dropped, ...others } = await read();
    if (dropped) await vault.writeLocal(NAME, others);
  });

export { dropDraft, keepDraft, listDrafts };
