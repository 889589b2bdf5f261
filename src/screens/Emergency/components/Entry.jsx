import { useNavigation } from '@react-navigation/native';
import PropTypes from 'prop-types';
import React, { memo } from 'react';

import { Row, View } from '../../../components';
import { Attachments } from '../../../components/Attachments';
import { ItemFields } from '../../../components/ItemFields';
import { glyphOf, openValue, titleOf } from '../../../modules/items';
import { useTheme } from '../../../theme';
import { style } from '../Emergency.style';

// These only sort an item onto this screen, or stand under its title.
const isShown = ({ key, secret }) => secret || !['emergency', 'relation', 'utility'].includes(key);

const Entry = memo(function Entry({ closes, item, opens, person }) {
  useTheme();
  const navigation = useNavigation();
  const { data, id } = item;
  const caption = [openValue(data, 'utility'), openValue(data, 'relation'), !person && data.about]
    .filter(Boolean)
    .join(' · ');

  return (
    <View style={[style.entry, opens ? style.opens : style.follows, closes && style.closes]}>
      <Row
        accent
        caption={caption}
        glyph={glyphOf(item)}
        lines={0}
        title={titleOf(item)}
        onPress={() => navigation.navigate('item', { id })}
      />
      <ItemFields compact data={{ ...data, fields: data.fields.filter(isShown) }} />
      <Attachments compact item={id} />
    </View>
  );
});

Entry.propTypes = {
  closes: PropTypes.bool,
  item: PropTypes.object.isRequired,
  opens: PropTypes.bool,
  person: PropTypes.string,
};

export { Entry };
