import PropTypes from 'prop-types';
import React, { useState } from 'react';
import { useSelector } from 'react-redux';

import { MoveSeveral } from './components/MoveSeveral';
import { Empty, ListScreen, Screen } from '../../components';
import { useAddItem, useMove } from '../../components/itemHooks';
import { ItemRow } from '../../components/ItemRow';
import { Suggestions } from '../../components/Suggestions';
import { GLYPH } from '../../modules/icons';
import { suggestionsFor } from '../../modules/items';
import { TEXT } from '../../modules/strings';
import { selectCategory } from '../../store';
import { selectCategoryItems } from '../../store/items';

const renderItem = ({ item }) => <ItemRow item={item} />;

const Category = ({ route }) => {
  const { id } = route.params;
  const addItem = useAddItem();
  const category = useSelector((state) => selectCategory(state, id));
  const items = useSelector((state) => selectCategoryItems(state, id));
  const move = useMove(category);
  const [moving, setMoving] = useState(false);
  const words = TEXT.vault.category;

  if (!category)
    return (
      <Screen>
        <Empty glyph={GLYPH.lock} text={words.goneText} title={words.gone} />
      </Screen>
    );

  if (moving && move) return <MoveSeveral items={items} onBack={() => setMoving(false)} onMove={move} />;

  const canEdit = category.level === 'edit';

  return (
    <ListScreen
      actions={[
        move &&
          items.length > 1 && { glyph: GLYPH.move, label: TEXT.vault.move.several, onPress: () => setMoving(true) },
        canEdit && { glyph: GLYPH.add, label: words.add, solid: true, onPress: () => addItem({ category: id }) },
      ]}
      data={items}
      empty={
        <>
          <Empty
            glyph={GLYPH.category[category.kind]}
            text={canEdit ? words.emptyEdit : words.emptyView}
            title={words.empty}
          />
          {canEdit && <Suggestions category={id} suggestions={suggestionsFor(category.kind)} title={words.usual} />}
        </>
      }
      maxToRenderPerBatch={6}
      renderItem={renderItem}
      subtitle={items.length ? TEXT.vault.items(items.length) : undefined}
      title={TEXT.common.categoryName(category)}
    />
  );
};

Category.propTypes = { route: PropTypes.object.isRequired };

export { Category };
