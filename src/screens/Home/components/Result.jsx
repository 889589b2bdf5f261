import PropTypes from 'prop-types';
import React, { memo } from 'react';
import { useSelector } from 'react-redux';

import { Text } from '../../../components';
import { ItemRow } from '../../../components/ItemRow';
import { summaryOf, titleOf } from '../../../modules/items';
import { highlighted, reasonFor } from '../../../modules/search';
import { selectRecords } from '../../../store';
import { style } from '../Home.style';

const marked = (text, terms, caption) =>
  highlighted(text, terms).map((part, index) =>
    part.matches ? (
      <Text bold caption={caption} key={index} onAccent style={style.match}>
        {part.text}
      </Text>
    ) : (
      part.text
    ),
  );

const Result = memo(function Result({ item, terms }) {
  const reason = useSelector((state) => reasonFor(selectRecords(state), item, terms));

  return (
    <ItemRow
      caption={reason ? marked(reason, terms, true) : summaryOf(item)}
      item={item}
      title={marked(titleOf(item), terms)}
    />
  );
});

Result.propTypes = { item: PropTypes.object.isRequired, terms: PropTypes.array.isRequired };

export { Result };
