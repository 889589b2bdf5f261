import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';

import { useAttempt, useConfirm, useLeaveScreen, useMenu, useToast } from '../../../components';
import { GLYPH } from '../../../modules/icons';
import { audienceChange, ITEM_LIMITS, titleOf } from '../../../modules/items';
import { TEXT } from '../../../modules/strings';
import { selectHousehold, vault } from '../../../store';
import { selectEditableCategories } from '../../../store/items';

// The tiles at the foot of an item, as far as the member's role allows.
const useItemActions = (item, category) => {
  const navigation = useNavigation();
  const attempt = useAttempt();
  const confirm = useConfirm();
  const leave = useLeaveScreen();
  const menu = useMenu();
  const toast = useToast();
  const household = useSelector(selectHousehold);
  const targets = useSelector(selectEditableCategories).filter((each) => each.id !== category?.id);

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

  const handleMove = async () => {
    const target = await menu({
      title: move.title,
      options: targets.map((value) => ({
        glyph: GLYPH.category[value.kind],
        text: TEXT.common.categoryName(value),
        value,
      })),
    });
    if (!target) return;

    const name = TEXT.common.categoryName(target);
    const agreed = await confirm({
      action: move.action,
      text: audienceChange(household, category, target),
      title: move.confirm(name),
    });
    if (agreed && (await apply({ type: 'move', category: target.id }))) toast(move.done(name));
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
    targets.length > 0 && { glyph: GLYPH.move, text: move.title, onPress: handleMove },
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
