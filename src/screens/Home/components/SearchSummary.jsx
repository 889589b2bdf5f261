import PropTypes from 'prop-types';
import React from 'react';

import { Empty, Text } from '../../../components';
import { GLYPH } from '../../../modules/icons';
import { TEXT } from '../../../modules/strings';

const SearchSummary = ({ found: { close, guessing, items, total } }) => {
  const { search } = TEXT.vault;

  if (!total && !guessing) return <Empty glyph={GLYPH.search} text={search.noneText} title={search.none} />;

  return (
    <Text aria-live="polite" caption muted>
      {guessing ? search.guessing : close ? search.similar : search.found(items.length, total)}
    </Text>
  );
};

SearchSummary.propTypes = { found: PropTypes.object.isRequired };

export { SearchSummary };
