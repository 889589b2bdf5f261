import PropTypes from 'prop-types';
import React from 'react';

import { Checkbox, View } from '../../../components';
import { summaryOf, titleOf } from '../../../modules/items';
import { extrasOf } from '../../../modules/pages/blocks';
import { TEXT } from '../../../modules/strings';
import { style } from '../HandOver.style';

const { handOver: words } = TEXT.transfer;

// `marks` lists the ticked extras of a record that is on the sheet. Taking it off forgets them.
const Pick = ({ files, marks, record, onChange }) => {
  const isItem = record.kind === 'item';
  const extras = marks && isItem ? extrasOf(record, files) : [];

  return (
    <View>
      <Checkbox
        caption={isItem ? summaryOf(record) : words.checklist(record.data.entries.length)}
        label={titleOf(record)}
        value={Boolean(marks)}
        onChange={(ticked) => onChange(ticked && [])}
      />
      <View style={style.extras}>
        {extras.map(({ label, mark }) => (
          <Checkbox
            key={mark}
            label={label}
            value={marks.includes(mark)}
            onChange={(ticked) => onChange(ticked ? [...marks, mark] : marks.filter((each) => each !== mark))}
          />
        ))}
      </View>
    </View>
  );
};

Pick.propTypes = {
  files: PropTypes.array.isRequired,
  marks: PropTypes.arrayOf(PropTypes.string),
  record: PropTypes.object.isRequired,
  onChange: PropTypes.func.isRequired,
};

export { Pick };
