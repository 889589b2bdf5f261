import PropTypes from 'prop-types';
import React from 'react';
import { useSelector } from 'react-redux';

import { Empty, Text } from '../../../components';
import { GLYPH } from '../../../modules/icons';
import { TEXT } from '../../../modules/strings';
import { selectStillArriving } from '../../../store/sync';

const SearchSummary = ({ found: { close, guessing, items, total } }) => {
  const arriving = useSelector(selectStillArriving);
  const { search } = TEXT.vault;

  if (!total && !guessing)
    return <Empty glyph={GLYPH.search} text={arriving ? search.arriving : search.noneText} title={search.none} />;

  return (
    <Text aria-live="polite" caption muted>
      {guessing ? search.guessing : close ? search.similar : search.found(items.length, total)}
      {arriving && `\n${search.arriving}`}
    </Text>
  );
};

SearchSummary.propTypes = { found: PropTypes.object.isRequired };

export { SearchSummary };
