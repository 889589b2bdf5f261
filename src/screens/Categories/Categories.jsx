import React from 'react';
import { useSelector } from 'react-redux';

import { LIMITS } from '../../../protocol/limits';
import { Button, IconButton, ListScreen, Row, useAttempt, usePrompt, useToast } from '../../components';
import { GLYPH } from '../../modules/icons';
import { moved } from '../../modules/items';
import { fold } from '../../modules/search/fold';
import { TEXT } from '../../modules/strings';
import { selectCategories, vault } from '../../store';

// The household's hidden category takes one place.
const MAX_CATEGORIES = LIMITS.categories - 1;

const Categories = () => {
  const attempt = useAttempt();
  const prompt = usePrompt();
  const toast = useToast();
  const categories = useSelector(selectCategories);
  const { categoryName } = TEXT.common;
  const words = TEXT.vault.categories;

  const problemWith = (name, id) => {
    if (!name || name.length > LIMITS.nameChars) return words.invalid(LIMITS.nameChars);

    return categories.some((other) => other.id !== id && fold(categoryName(other)) === fold(name))
      ? words.taken
      : undefined;
  };

  // A name that could not be saved is offered again, with the reason.
  const askName = async (question, save) => {
    const { id, ...others } = question;
    const typed = await prompt({ ...others, label: words.name, validate: (text) => problemWith(text.trim(), id) });

    if (typed)
      await attempt(() => save(typed.trim()), {
        onError: (text) => askName({ ...question, text, value: typed }, save),
      });
  };

  const handleAdd = () => {
    if (categories.length >= MAX_CATEGORIES) return toast(words.tooMany(MAX_CATEGORIES), { error: true });

    return askName({ action: TEXT.common.add, text: words.addText, title: words.add }, vault.addCategory);
  };

  const handleRename = ({ id, name = '' }) =>
    askName({ id, title: words.rename(name), value: name }, (typed) => vault.renameCategory(id, typed));

  const handleMove = (index, step) =>
    attempt(() => vault.orderCategories(moved(categories, index, step).map(({ id }) => id)));

  const renderItem = ({ index, item }) => (
    <Row
      glyph={GLYPH.category[item.kind]}
      right={
        <>
          <IconButton
            disabled={index === 0}
            glyph={GLYPH.up}
            label={words.up(categoryName(item))}
            onPress={() => handleMove(index, -1)}
          />
          <IconButton
            disabled={index === categories.length - 1}
            glyph={GLYPH.down}
            label={words.down(categoryName(item))}
            onPress={() => handleMove(index, 1)}
          />
        </>
      }
      title={categoryName(item)}
      {...(item.kind === 'custom' && {
        caption: words.renameHint,
        label: words.rename(categoryName(item)),
        onPress: () => handleRename(item),
      })}
    />
  );

  return (
    <ListScreen
      data={categories}
      footer={
        <Button accent onPress={handleAdd}>
          {words.add}
        </Button>
      }
      renderItem={renderItem}
      subtitle={words.text}
      title={words.title}
    />
  );
};

export { Categories };
