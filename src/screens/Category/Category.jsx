import PropTypes from 'prop-types';
import React from 'react';
import { useSelector } from 'react-redux';

import { Empty, ListScreen, Screen } from '../../components';
import { useAddItem } from '../../components/itemHooks';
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
  const words = TEXT.vault.category;

  if (!category)
    return (
      <Screen>
        <Empty glyph={GLYPH.lock} text={words.goneText} title={words.gone} />
      </Screen>
    );

  const canEdit = category.level === 'edit';

  return (
    <ListScreen
      actions={[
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
