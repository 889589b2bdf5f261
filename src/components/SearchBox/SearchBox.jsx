import PropTypes from 'prop-types';
import React, { useState } from 'react';

import { style } from './SearchBox.style';
import { GLYPH } from '../../modules/icons';
import { TEXT } from '../../modules/strings';
import { useTheme } from '../../theme';
import { Icon } from '../Icon';
import { IconButton } from '../IconButton';
import { Input } from '../Input';
import { View } from '../View';

const SearchBox = ({ label, value, onChange, onFocus, ...others }) => {
  useTheme();
  const [focused, setFocused] = useState(false);

  const handleFocus = () => {
    setFocused(true);
    onFocus?.();
  };

  return (
    <View row style={[style.box, focused && style.focused]}>
      <Icon glyph={GLYPH.search} muted />
      <View flex>
        <Input
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="search"
          placeholder={label}
          role="searchbox"
          {...{ label, value, onChange }}
          {...others}
          onBlur={() => setFocused(false)}
          onFocus={handleFocus}
        />
      </View>
      {value ? <IconButton glyph={GLYPH.close} label={TEXT.common.clearSearch} onPress={() => onChange('')} /> : null}
    </View>
  );
};

SearchBox.propTypes = {
  label: PropTypes.string.isRequired,
  value: PropTypes.string,
  onChange: PropTypes.func.isRequired,
  onFocus: PropTypes.func,
};

export { SearchBox };
