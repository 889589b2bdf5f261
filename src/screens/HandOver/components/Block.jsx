import PropTypes from 'prop-types';
import React from 'react';

import { Card, QR, Text, View } from '../../../components';
import { TEXT } from '../../../modules/strings';
import { style } from '../HandOver.style';

const { handOver, pages } = TEXT.transfer;

const textOf = ({ lines, numbered, value }) =>
  lines?.map((line, index) => `${numbered ? `${index + 1}.` : '•'} ${line}`).join('\n') ?? value;

const Block = ({ caption, entries = [], pictures = [], rows = [], title, wifi }) => (
  <Card outlined style={style.block}>
    <View>
      <Text bold>{title}</Text>
      {caption ? (
        <Text caption muted>
          {caption}
        </Text>
      ) : null}
    </View>
    {rows.map((row, index) => (
      <View key={index}>
        <Text caption muted>
          {row.label}
        </Text>
        <Text mono={row.exact}>{textOf(row)}</Text>
      </View>
    ))}
    {entries.map(({ text }, index) => (
      <Text key={index}>{`☐  ${text}`}</Text>
    ))}
    {pictures.map(({ id, name }) => (
      <Text caption key={id} muted>
        {handOver.photo(name)}
      </Text>
    ))}
    {wifi && <QR label={pages.wifiCode} value={wifi} />}
  </Card>
);

Block.propTypes = {
  caption: PropTypes.string,
  entries: PropTypes.array,
  pictures: PropTypes.array,
  rows: PropTypes.array,
  title: PropTypes.string.isRequired,
  wifi: PropTypes.string,
};

export { Block };
