import PropTypes from 'prop-types';
import React from 'react';
import { useSelector } from 'react-redux';

import { GLYPH } from '../../modules/icons';
import { TEXT } from '../../modules/strings';
import { selectEditableCategories } from '../../store/items';
import { Empty } from '../Empty';
import { ListScreen } from '../Screen';

// The Checklists, Trips or Payments tab. Adding is offered only to someone who can edit a category.
const PlanList = ({ addText, empty, onAdd, ...list }) => {
  const mayAdd = useSelector(selectEditableCategories).length > 0;

  return (
    <ListScreen
      {...list}
      actions={mayAdd ? [{ glyph: GLYPH.add, label: addText, solid: true, onPress: onAdd }] : []}
      empty={
        <Empty
          {...empty}
          {...(mayAdd ? { action: { text: addText, onPress: onAdd } } : { text: TEXT.plans.viewOnly })}
        />
      }
    />
  );
};

PlanList.propTypes = {
  addText: PropTypes.string.isRequired,
  empty: PropTypes.object.isRequired,
  onAdd: PropTypes.func.isRequired,
};

export { PlanList };
