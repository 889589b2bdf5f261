import { useSelector } from 'react-redux';

import { GLYPH } from '../../modules/icons';
import { audienceChange } from '../../modules/items';
import { TEXT } from '../../modules/strings';
import { selectHousehold, vault } from '../../store';
import { selectEditableCategories } from '../../store/items';
import { useAttempt, useConfirm, useMenu, useToast } from '../hooks';

const { move: words } = TEXT.vault;

// Asks where items of `category` should go, and says who gains or loses sight of them. Undefined if they cannot move.
const useMove = (category) => {
  const attempt = useAttempt();
  const confirm = useConfirm();
  const menu = useMenu();
  const toast = useToast();
  const household = useSelector(selectHousehold);
  const targets = useSelector(selectEditableCategories).filter(({ id }) => id !== category?.id);

  const move = async (ids) => {
    const target = await menu({
      title: words.title,
      options: targets.map((value) => ({
        glyph: GLYPH.category[value.kind],
        text: TEXT.common.categoryName(value),
        value,
      })),
    });
    if (!target) return;

    const name = TEXT.common.categoryName(target);
    const text = audienceChange(household, category, target, ids.length);
    if (!(await confirm({ action: words.action, text, title: words.confirm(name) }))) return;

    const { ok } = await attempt(() => vault.apply(ids.map((id) => ({ category: target.id, id, type: 'move' }))));
    if (ok) toast(words.done(name));
  };

  return category?.level === 'edit' && targets.length > 0 ? move : undefined;
};

export { useMove };
