import { useNavigation } from '@react-navigation/native';
import PropTypes from 'prop-types';
import React, { memo } from 'react';

import { Row } from '../../../components';
import { glyphOf, titleOf } from '../../../modules/items';

const secretsOf = ({ data }) => data.fields.filter(({ secret }) => secret).map(({ label }) => label);

const SecretRow = memo(function SecretRow({ item }) {
  const navigation = useNavigation();

  return (
    <Row
      caption={secretsOf(item).join(', ')}
      glyph={glyphOf(item)}
      title={titleOf(item)}
      onPress={() => navigation.navigate('item', { id: item.id })}
    />
  );
});

SecretRow.propTypes = { item: PropTypes.object.isRequired };

export { SecretRow };
