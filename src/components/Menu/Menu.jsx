import PropTypes from 'prop-types';
import React from 'react';

import { style } from './Menu.style';
import { GLYPH } from '../../modules/icons';
import { TEXT } from '../../modules/strings';
import { Disc } from '../Disc';
import { Icon } from '../Icon';
import { Sheet } from '../Sheet';
import { Text } from '../Text';
import { Touch } from '../Touch';
import { View } from '../View';

const Menu = ({ options, text, title, onClose }) => (
  <Sheet title={title ?? TEXT.common.more}>
    {text ? (
      <Text center muted>
        {text}
      </Text>
    ) : null}
    <View>
      {options.filter(Boolean).map((option, index) => (
        <Touch aria-current={option.selected} key={index} onPress={() => onClose(option)} style={style.option}>
          {option.glyph && <Disc accent={option.selected} glyph={option.glyph} />}
          <View flex>
            <Text bold error={option.danger}>
              {option.text}
            </Text>
            {option.caption ? (
              <Text caption muted>
                {option.caption}
              </Text>
            ) : null}
          </View>
          {option.selected && <Icon glyph={GLYPH.check} />}
        </Touch>
      ))}
    </View>
  </Sheet>
);

Menu.propTypes = {
  options: PropTypes.array.isRequired,
  text: PropTypes.node,
  title: PropTypes.string,
  onClose: PropTypes.func.isRequired,
};

export { Menu };
