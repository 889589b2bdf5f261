import { useNavigation } from '@react-navigation/native';
import React from 'react';
import { useSelector } from 'react-redux';

import { GLYPH } from '../../modules/icons';
import { TEXT } from '../../modules/strings';
import { selectIsAdmin } from '../../store/family';
import { Section } from '../Section';
import { Setting } from '../Setting';

const VaultSettings = () => {
  const navigation = useNavigation();
  const isAdmin = useSelector(selectIsAdmin);
  const { categories, settings, trash } = TEXT.vault;

  return (
    <Section small title={settings.title}>
      {isAdmin && (
        <Setting
          caption={categories.caption}
          glyph={GLYPH.category.custom}
          title={categories.title}
          onPress={() => navigation.navigate('categories')}
        />
      )}
      <Setting
        caption={trash.caption}
        glyph={GLYPH.trash}
        title={trash.title}
        onPress={() => navigation.navigate('trash')}
      />
    </Section>
  );
};

export { VaultSettings };
