import PropTypes from 'prop-types';
import React, { useState } from 'react';

import { Button, Checkbox, ListScreen } from '../../../components';
import { summaryOf, titleOf } from '../../../modules/items';
import { TEXT } from '../../../modules/strings';

const { move: words } = TEXT.vault;

// It stays open after a move, for the next lot.
const MoveSeveral = ({ items, onBack, onMove }) => {
  const [ticked, setTicked] = useState({});
  const readable = items.filter(({ locked }) => !locked);
  const ids = readable.map(({ id }) => id).filter((id) => ticked[id]);

  return (
    <ListScreen
      data={readable}
      extraData={ticked}
      footer={
        <Button accent disabled={ids.length === 0} onPress={() => onMove(ids)}>
          {words.ticked(ids.length)}
        </Button>
      }
      renderItem={({ item }) => (
        <Checkbox
          caption={summaryOf(item)}
          label={titleOf(item)}
          value={ticked[item.id]}
          onChange={(value) => setTicked((others) => ({ ...others, [item.id]: value }))}
        />
      )}
      subtitle={words.severalText}
      title={words.several}
      onBack={onBack}
    />
  );
};

MoveSeveral.propTypes = {
  items: PropTypes.array.isRequired,
  onBack: PropTypes.func.isRequired,
  onMove: PropTypes.func.isRequired,
};

export { MoveSeveral };
