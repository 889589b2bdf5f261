import PropTypes from 'prop-types';
import React from 'react';

import { LargeType, MAX_LARGE_CHARS } from './LargeType';
import { Value } from './Value';
import { GLYPH } from '../../../modules/icons';
import { TEXT } from '../../../modules/strings';
import { Button } from '../../Button';
import { useDialog } from '../../hooks';
import { useReveal } from '../../itemHooks';
import { Masked } from '../../Masked';
import { View } from '../../View';
import { style } from '../FieldValue.style';

const Secret = ({ field }) => {
  const dialog = useDialog();
  const [revealed, setRevealed] = useReveal();
  const { hide, hideShort, largeType, largeTypeOf } = TEXT.vault.field;

  if (!revealed) return <Masked label={field.label} onPress={() => setRevealed(true)} />;

  return (
    <View aria-live="polite" style={style.revealed}>
      <Value field={field} />
      <View style={style.tools}>
        <Button glyph={GLYPH.hide} label={hide(field.label)} plain small onPress={() => setRevealed(false)}>
          {hideShort}
        </Button>
        {field.value.length <= MAX_LARGE_CHARS && (
          <Button
            glyph={GLYPH.largeType}
            label={largeTypeOf(field.label)}
            plain
            small
            onPress={() => dialog(LargeType, { field })}
          >
            {largeType}
          </Button>
        )}
      </View>
    </View>
  );
};

Secret.propTypes = { field: PropTypes.object.isRequired };

export { Secret };
