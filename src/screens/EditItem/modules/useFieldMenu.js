import { useConfirm, useDialog, useMenu, usePrompt } from '../../../components';
import { GLYPH } from '../../../modules/icons';
import { changeField, kindOf, labelProblem, moveField, removeField } from '../../../modules/items';
import { TEXT } from '../../../modules/strings';
import { Generator } from '../components/Generator';

const { form: words } = TEXT.vault;

const kindOptions = (current) =>
  Object.entries(words.kinds).map(([value, text]) => ({ selected: value === current, text, value }));

const useFieldMenu = ({ field, first, last, update }) => {
  const confirm = useConfirm();
  const dialog = useDialog();
  const menu = useMenu();
  const prompt = usePrompt();
  const { key, kind, label, secret, value } = field;
  const { generates } = kindOf(field);

  const change = (parts) => update((form) => changeField(form, key, parts));
  const move = (step) => update((form) => moveField(form, key, step));

  const generate = async () => {
    const generated = await dialog(Generator, { initial: generates });
    if (generated) change({ secret: true, value: generated });
  };

  const handleRename = async () => {
    const name = await prompt({
      action: words.menu.rename,
      label: words.fieldName,
      title: words.menu.rename,
      validate: labelProblem,
      value: label,
    });
    if (name) change({ label: name });
  };

  const handleKind = async () => {
    const chosen = await menu({ options: kindOptions(kind), title: words.fieldKind });
    if (chosen) change({ kind: chosen });
  };

  const handleRemove = async () => {
    const question = {
      action: words.menu.remove,
      danger: true,
      text: words.removeText,
      title: words.removeTitle(label),
    };
    if (!value || (await confirm(question))) update((form) => removeField(form, key));
  };

  const openMenu = () =>
    menu({
      title: label,
      options: [
        generates && { glyph: GLYPH.generate, text: words.menu.generate, onPress: generate },
        secret
          ? { glyph: GLYPH.show, text: words.menu.open, onPress: () => change({ secret: false }) }
          : {
              caption: words.menu.secretText,
              glyph: GLYPH.hide,
              text: words.menu.secret,
              onPress: () => change({ secret: true }),
            },
        { glyph: GLYPH.edit, text: words.menu.rename, onPress: handleRename },
        { caption: words.kinds[kind], glyph: GLYPH.largeType, text: words.menu.kind, onPress: handleKind },
        !first && { glyph: GLYPH.up, text: words.menu.up, onPress: () => move(-1) },
        !last && { glyph: GLYPH.down, text: words.menu.down, onPress: () => move(1) },
        { danger: true, glyph: GLYPH.remove, text: words.menu.remove, onPress: handleRemove },
      ],
    });

  return { change, generate, openMenu };
};

export { kindOptions, useFieldMenu };
