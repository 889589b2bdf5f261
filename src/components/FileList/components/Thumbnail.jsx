import PropTypes from 'prop-types';
import React from 'react';
import { Image } from 'react-native';

import { GLYPH } from '../../../modules/icons';
import { Icon } from '../../Icon';
import { View } from '../../View';
import { style } from '../FileList.style';

// The address is built here, so a record can never make the app load something from the network.
const Thumbnail = ({ mime, thumbnail }) => (
  <View aria-hidden style={style.thumbnail}>
    {thumbnail ? (
      <Image source={{ uri: `data:image/jpeg;base64,${thumbnail}` }} style={style.picture} />
    ) : (
      <Icon glyph={mime === 'application/pdf' ? GLYPH.pdf : GLYPH.image} large />
    )}
  </View>
);

Thumbnail.propTypes = { mime: PropTypes.string, thumbnail: PropTypes.string };

export { Thumbnail };
