import { useNavigation } from '@react-navigation/native';

import { useAttempt, useConfirm, useLeaveScreen, useMenu, useToast } from '../../../components';
import { useMove } from '../../../components/itemHooks';
import { GLYPH } from '../../../modules/icons';
import { ITEM_LIMITS, titleOf } from '../../../modules/items';
import { TEXT } from '../../../modules/strings';
import { vault } from '../../../store';

// The tiles at the foot of an item, as far as the member's role allows.
const useItemActions = (item, category) => {
  const navigation = useNavigation();
  const attempt = useAttempt();
  const confirm = useConfirm();
  const leave = useLeaveScreen();
  const menu = useMenu();
  const toast = useToast();
  const moveItems = useMove(category);

  if (!item) return [];

  const { id, data, pinned } = item;
  const { history, item: words, move } = TEXT.vault;
  const apply = async (change) => (await attempt(() => vault.apply([{ id, ...change }]))).ok;

  const handleDuplicate = async () => {
    const copy = vault.newId();
    const title = words.copyTitle(data.title);
    const copied = { ...data, title: title.length > ITEM_LIMITS.title ? data.title : title };
    if (!(await apply({ type: 'create', id: copy, kind: 'item', category: category.id, data: copied }))) return;

    leave('item', { id: copy });
    toast(words.duplicated);
  };

  const handleDelete = async () => {
    const agreed = await confirm({
      action: TEXT.common.delete,
      danger: true,
      text: words.deleteText,
      title: words.deleteTitle(titleOf(item)),
    });
    if (!agreed || !(await apply({ type: 'trash' }))) return;

    leave();
    toast(words.deleted, { undo: () => apply({ type: 'untrash' }) });
  };

  const showHistory = {
    glyph: GLYPH.history,
    text: history.title,
    onPress: () => navigation.navigate('history', { id }),
  };
  const options = [
    showHistory,
    { caption: words.duplicateText, glyph: GLYPH.duplicate, text: words.duplicate, onPress: handleDuplicate },
    moveItems && { glyph: GLYPH.move, text: move.title, onPress: () => moveItems([id]) },
    { danger: true, glyph: GLYPH.trash, text: TEXT.common.delete, onPress: handleDelete },
  ];

  if (category?.level !== 'edit') return [showHistory];

  return [
    { glyph: GLYPH.more, text: TEXT.common.more, onPress: () => menu({ options, title: titleOf(item) }) },
    {
      glyph: pinned ? GLYPH.unpin : GLYPH.pin,
      text: pinned ? words.unpin : words.pin,
      onPress: () => apply({ type: 'pin', pinned: !pinned }),
    },
    { accent: true, glyph: GLYPH.edit, text: TEXT.common.edit, onPress: () => navigation.navigate('editItem', { id }) },
  ];
};

export { useItemActions };
