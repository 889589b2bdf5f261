import PropTypes from 'prop-types';
import React from 'react';
import { useSelector } from 'react-redux';

import { Grid, Screen, Section, Tile } from '../../components';
import { commonTemplates, TEMPLATES, templatesFor } from '../../modules/items';
import { TEXT } from '../../modules/strings';
import { selectCategory } from '../../store';

const PickTemplate = ({ navigation, route }) => {
  const category = useSelector((state) => selectCategory(state, route.params?.category));
  const suited = category && category.kind !== 'custom' ? templatesFor(category.kind) : commonTemplates();
  const words = TEXT.vault.templates;

  const tiles = (templates) => (
    <Grid>
      {templates.map(({ glyph, id, name }) => (
        <Tile
          glyph={glyph}
          key={id}
          title={name}
          onPress={() => navigation.replace('editItem', { category: category?.id, template: id })}
        />
      ))}
    </Grid>
  );

  return (
    <Screen subtitle={category && words.suited(TEXT.common.categoryName(category))} title={words.title}>
      {tiles(suited)}
      <Section title={words.others}>{tiles(TEMPLATES.filter((template) => !suited.includes(template)))}</Section>
    </Screen>
  );
};

PickTemplate.propTypes = { navigation: PropTypes.object.isRequired, route: PropTypes.object.isRequired };

export { PickTemplate };
