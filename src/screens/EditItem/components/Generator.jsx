import PropTypes from 'prop-types';
import React, { useEffect, useState } from 'react';

import { Button, Card, Choice, IconButton, Text, View } from '../../../components';
import { SecretSheet } from '../../../components/SecretSheet';
import { GLYPH } from '../../../modules/icons';
import { generate, GENERATOR_SIZES } from '../../../modules/items';
import { TEXT } from '../../../modules/strings';
import { cipher } from '../../../services/cipher';
import { loadWordList } from '../../../store/wordList';

const make = async ({ size, style }) => {
  const words = style === 'passphrase' ? await loadWordList() : undefined;

  return generate(style, { randomBytes: cipher.randomBytes, size, words });
};

const recipeFor = (style) => ({ size: GENERATOR_SIZES[style].initial, style });

const Generator = ({ initial, onClose }) => {
  const [recipe, setRecipe] = useState(recipeFor(initial));
  const [{ failed, value }, setMade] = useState({});
  const { size, style } = recipe;
  const { max, min } = GENERATOR_SIZES[style];
  const words = TEXT.vault.generator;

  useEffect(() => {
    let wanted = true;
    make(recipe)
      .then(
        (made) => ({ value: made }),
        () => ({ failed: true }),
      )
      .then((made) => wanted && setMade(made));

    return () => {
      wanted = false;
    };
  }, [recipe]);

  const resize = (step) => setRecipe({ size: size + step, style });

  return (
    <SecretSheet
      footer={
        <View gap row>
          <Button flex outlined onPress={() => resize(0)}>
            {words.again}
          </Button>
          <Button accent disabled={!value} flex onPress={() => onClose(value)}>
            {words.use}
          </Button>
        </View>
      }
      title={words.title}
      onClose={onClose}
    >
      <Card>
        <Text aria-live="polite" center error={failed} mono={!failed} subtitle={!failed}>
          {failed ? words.failed : value}
        </Text>
      </Card>
      <Choice
        hideLabel
        label={words.style}
        options={Object.keys(GENERATOR_SIZES).map((each) => ({ text: words.styles[each], value: each }))}
        value={style}
        onChange={(chosen) => setRecipe(recipeFor(chosen))}
      />
      <View row spaceBetween>
        <IconButton
          disabled={size <= min}
          glyph={GLYPH.subtract}
          label={words.shorter}
          solid
          onPress={() => resize(-1)}
        />
        <Text bold>{words.length(size, style)}</Text>
        <IconButton disabled={size >= max} glyph={GLYPH.add} label={words.longer} solid onPress={() => resize(1)} />
      </View>
    </SecretSheet>
  );
};

Generator.propTypes = { initial: PropTypes.string.isRequired, onClose: PropTypes.func.isRequired };

export { Generator };
