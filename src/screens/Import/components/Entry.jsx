import PropTypes from 'prop-types';
import React from 'react';

import { Row } from '../../../components';
import { GLYPH } from '../../../modules/icons';
import { glyphOf, titleOf } from '../../../modules/items';
import { TEXT } from '../../../modules/strings';

const { import: words, labels } = TEXT.transfer;
const SHOWN_CHARS = 80;

const lineOf = ({ label, secret, value }) => {
  const cut = value.length > SHOWN_CHARS ? `${value.slice(0, SHOWN_CHARS)}…` : value;

  return `${label}: ${secret ? words.masked : cut}`;
};

const Entry = ({ entry }) => {
  const { category, data, kind, placed } = entry;
  const fields = [...(data.fields ?? []), { label: labels.notes, value: data.notes }].filter(({ value }) => value);
  const place = placed === 'kept' ? [TEXT.common.categoryName(category)] : [];

  return (
    <Row
      accent={entry.pinned}
      caption={[...place, ...fields.map(lineOf)].join('\n')}
      glyph={GLYPH.kind[kind] ?? glyphOf(entry)}
      lines={0}
      title={titleOf(entry)}
    />
  );
};

Entry.propTypes = { entry: PropTypes.object.isRequired };

export { Entry };
