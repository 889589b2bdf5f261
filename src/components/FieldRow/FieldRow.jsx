import PropTypes from 'prop-types';
import React, { useContext } from 'react';

import { style } from './FieldRow.style';
import { useTheme } from '../../theme';
import { FormCard, InsideFormCard } from '../FormCard';
import { useInSight } from '../Scroller';
import { Text } from '../Text';
import { View } from '../View';

const FieldRow = ({ bare, children, error, focused, hint, label, noteId, right }) => {
  useTheme();
  const inside = useContext(InsideFormCard);
  const invalid = Boolean(error);
  const inSight = useInSight({ focused, invalid });

  const row = (
    <View {...inSight} style={style.row}>
      {focused && <View style={style.focus} />}
      {label ? (
        <Text bold caption error={invalid} muted={!focused}>
          {label}
        </Text>
      ) : null}
      <View row>
        <View flex>{children}</View>
        {right && (
          <View row style={style.tools}>
            {right}
          </View>
        )}
      </View>
      {error || hint ? (
        <Text
          aria-live="polite"
          caption
          error={invalid}
          id={noteId}
          key={error ? 'error' : 'hint'}
          muted
          role={error ? 'alert' : undefined}
          style={style.note}
        >
          {error || hint}
        </Text>
      ) : null}
    </View>
  );

  return inside || bare ? row : <FormCard>{row}</FormCard>;
};

FieldRow.propTypes = {
  bare: PropTypes.bool,
  children: PropTypes.node,
  error: PropTypes.node,
  focused: PropTypes.bool,
  hint: PropTypes.node,
  label: PropTypes.string,
  noteId: PropTypes.string,
  right: PropTypes.node,
};

export { FieldRow };
