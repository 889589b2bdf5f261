import PropTypes from 'prop-types';
import React from 'react';
import { Pressable } from 'react-native';

import { Card, Icon, Text, Touch, View } from '../../../components';
import { Value } from '../../../components/FieldValue/components/Value';
import { useReveal } from '../../../components/itemHooks';
import { Masked } from '../../../components/Masked';
import { GLYPH } from '../../../modules/icons';
import { TEXT } from '../../../modules/strings';
import { useTheme } from '../../../theme';
import { style } from '../Conflict.style';

const { conflict } = TEXT.sync;

const Side = ({ author, chosen, pair, side, onChoose }) => {
  useTheme();
  const [revealed, setRevealed] = useReveal();

  const part = pair[side];
  const label = conflict.use(pair.label, conflict[side]);
  const Heading = onChoose ? Touch : View;

  return (
    <Card style={[style.side, onChoose && chosen && style.chosen]}>
      <Heading
        {...(onChoose && { 'aria-checked': chosen, label, role: 'radio', onPress: onChoose })}
        style={style.choice}
      >
        <View flex>
          <Text bold caption muted>
            {`${conflict[side]} · ${author}`}
          </Text>
        </View>
        {onChoose && <Icon glyph={chosen ? GLYPH.chosen : GLYPH.unchosen} />}
      </Heading>
      <Pressable accessible={false} tabIndex={-1} onPress={onChoose} style={style.value}>
        {!part && <Text muted>{conflict.empty}</Text>}
        {part?.secret && !revealed && <Masked label={label} onPress={() => setRevealed(true)} />}
        {part && (!part.secret || revealed) && <Value field={part} />}
      </Pressable>
    </Card>
  );
};

Side.propTypes = {
  author: PropTypes.string.isRequired,
  chosen: PropTypes.bool,
  pair: PropTypes.object.isRequired,
  side: PropTypes.string.isRequired,
  onChoose: PropTypes.func,
};

export { Side };
