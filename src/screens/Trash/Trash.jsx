import React from 'react';
import { useSelector } from 'react-redux';

import { LIMITS } from '../../../protocol/limits';
import { Banner, Button, Empty, IconButton, ListScreen, Row, useAttempt, useConfirm, useToast } from '../../components';
import { formatDayAt } from '../../modules/days';
import { GLYPH } from '../../modules/icons';
import { glyphOf, titleOf } from '../../modules/items';
import { TEXT } from '../../modules/strings';
import { selectSync, vault } from '../../store';
import { selectEditableCategories, selectTrash } from '../../store/items';

const Trash = () => {
  const attempt = useAttempt();
  const confirm = useConfirm();
  const toast = useToast();
  const trash = useSelector(selectTrash);
  const editable = useSelector(selectEditableCategories);
  const synced = useSelector((state) => selectSync(state).enabled);
  const words = TEXT.vault.trash;

  const canEdit = ({ category, locked }) => !locked && editable.some(({ id }) => id === category);
  const mine = trash.filter(canEdit);
  // With no server there is only this device's clock, which may be wrong, so nothing goes without a question.
  const old = synced ? [] : mine.filter(({ trashedAt }) => Date.now() - trashedAt > LIMITS.trashMs);

  const handleRestore = async ({ id }) => {
    const { ok } = await attempt(() => vault.apply([{ type: 'untrash', id }]));
    if (ok) toast(words.restored);
  };

  const handlePurge = async (records) => {
    const question = {
      action: words.purge,
      danger: true,
      text: words.purgeText,
      title: words.purgeTitle(records.map(titleOf)),
    };
    const ids = new Set(records.map(({ id }) => id));
    const changes = records.filter(({ parent }) => !ids.has(parent)).map(({ id }) => ({ type: 'purge', id }));

    if (await confirm(question)) await attempt(() => vault.apply(changes));
  };

  const renderItem = ({ item }) => (
    <Row
      caption={words.deleted(words.kinds[item.kind], formatDayAt(item.trashedAt))}
      glyph={GLYPH.kind[item.kind] ?? glyphOf(item)}
      right={
        canEdit(item) && (
          <>
            <IconButton glyph={GLYPH.delete} label={words.purgeOf(titleOf(item))} onPress={() => handlePurge([item])} />
            <IconButton
              glyph={GLYPH.restore}
              label={words.restore(titleOf(item))}
              solid
              onPress={() => handleRestore(item)}
            />
          </>
        )
      }
      title={titleOf(item)}
    />
  );

  return (
    <ListScreen
      data={trash}
      empty={<Empty glyph={GLYPH.trash} title={words.empty} />}
      footer={
        mine.length > 0 && (
          <Button danger onPress={() => handlePurge(mine)}>
            {words.emptyAll}
          </Button>
        )
      }
      renderItem={renderItem}
      subtitle={synced ? words.textSynced : words.textLocal}
      title={words.title}
    >
      {old.length > 0 && (
        <Banner action={{ text: words.purge, onPress: () => handlePurge(old) }} text={words.old(old.length)} />
      )}
    </ListScreen>
  );
};

export { Trash };
