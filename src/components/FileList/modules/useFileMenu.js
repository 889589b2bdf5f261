import { NAME_CHARS } from '../../../modules/attachments/names';
import { GLYPH } from '../../../modules/icons';
import { TEXT } from '../../../modules/strings';
import { vault } from '../../../store';
import { useAttempt, useMenu, usePrompt } from '../../hooks';

// Gives the function that opens a file's menu, or undefined if there is nothing to offer.
const useFileMenu = ({ data, id }, state, onChange) => {
  const attempt = useAttempt();
  const menu = useMenu();
  const prompt = usePrompt();

  const rename = async () => {
    const name = await prompt({
      label: TEXT.files.name,
      maxLength: NAME_CHARS,
      title: TEXT.files.rename,
      validate: (text) => (text.trim() ? undefined : TEXT.common.required),
      value: data.name,
    });
    if (name && name !== data.name) onChange([{ id, set: { name: name.trim() }, type: 'patch' }]);
  };

  const remove = () => onChange([{ id, type: 'trash' }]);
  const transferNow = () => attempt(() => vault.syncNow({ asked: id }));

  const options = [
    state === 'wifi' && { glyph: GLYPH.sync, text: TEXT.files.transferNow, onPress: transferNow },
    onChange && { glyph: GLYPH.edit, text: TEXT.files.rename, onPress: rename },
    onChange && { danger: true, glyph: GLYPH.trash, text: TEXT.common.remove, onPress: remove },
  ];

  return options.some(Boolean) ? () => menu({ options, title: data.name }) : undefined;
};

export { useFileMenu };
