import PropTypes from 'prop-types';
import React from 'react';

import { style } from './Banner.style';
import { GLYPH } from '../../modules/icons';
import { TEXT } from '../../modules/strings';
import { Card } from '../Card';
import { Icon } from '../Icon';
import { IconButton } from '../IconButton';
import { Text } from '../Text';
import { Touch } from '../Touch';
import { View } from '../View';

const Banner = ({
  accent,
  action,
  children,
  error,
  glyph = error ? GLYPH.alert : GLYPH.info,
  text,
  title,
  onDismiss,
}) => (
  <Card accent={accent} role={error ? 'alert' : undefined} style={style.banner}>
    <Icon error={error} glyph={glyph} onAccent={accent} />
    <View flex style={style.body}>
      {title ? (
        <Text bold error={error} onAccent={accent}>
          {title}
        </Text>
      ) : null}
      {text ? (
        <Text caption error={error && !title} onAccent={accent}>
          {text}
        </Text>
      ) : null}
      {children}
      {action && (
        <Touch label={action.label} onPress={action.onPress} style={style.action}>
          <Text bold caption onAccent={accent} style={style.link}>
            {action.text}
          </Text>
        </Touch>
      )}
    </View>
    {onDismiss && (
      <IconButton
        accent={accent}
        glyph={GLYPH.close}
        label={TEXT.common.dismiss}
        onPress={onDismiss}
        style={style.dismiss}
      />
    )}
  </Card>
);

Banner.propTypes = {
  accent: PropTypes.bool,
  action: PropTypes.object,
  children: PropTypes.node,
  error: PropTypes.bool,
  glyph: PropTypes.string,
  text: PropTypes.node,
  title: PropTypes.string,
  onDismiss: PropTypes.func,
};

export { Banner };
