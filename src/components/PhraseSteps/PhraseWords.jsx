import { useNavigation } from '@react-navigation/native';
import PropTypes from 'prop-types';
import React from 'react';
import { useWindowDimensions } from 'react-native';

import { GLYPH } from '../../modules/icons';
import { TEXT } from '../../modules/strings';
import { useTheme } from '../../theme';
import { Banner } from '../Banner';
import { Button } from '../Button';
import { Card } from '../Card';
import { Grid } from '../Grid';
import { Screen } from '../Screen';
import { Text } from '../Text';
import { View } from '../View';
import { style } from './PhraseSteps.style';

const THREE_COLUMNS = 380;

const PhraseWords = ({ words, onBack, onNext }) => {
  const navigation = useNavigation();
  const { fontScale } = useTheme();
  const { width } = useWindowDimensions();

  return (
    <Screen
      footer={
        onNext && (
          <Button accent onPress={onNext}>
            {TEXT.account.phrase.written}
          </Button>
        )
      }
      subtitle={TEXT.account.phrase.text}
      title={TEXT.account.phrase.title}
      onBack={onBack}
    >
      <Card outlined style={style.words}>
        <Grid columns={width / fontScale >= THREE_COLUMNS ? 3 : 2}>
          {words.map((word, index) => (
            <View accessible key={index} row style={style.word}>
              <Text muted tiny style={style.position}>
                {index + 1}
              </Text>
              <Text bold selectable testID="phrase-word">
                {word}
              </Text>
            </View>
          ))}
        </Grid>
      </Card>
      <Banner glyph={GLYPH.warning} text={TEXT.account.phrase.unrecoverable} />
      <Button glyph={GLYPH.print} outlined small onPress={() => navigation.navigate('handOver', { preset: 'phrase' })}>
        {TEXT.account.phrase.print}
      </Button>
    </Screen>
  );
};

PhraseWords.propTypes = {
  words: PropTypes.arrayOf(PropTypes.string).isRequired,
  onBack: PropTypes.func,
  onNext: PropTypes.func,
};

export { PhraseWords };
