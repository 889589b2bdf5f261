import { useFocusEffect, useNavigation } from '@react-navigation/native';
import React, { useCallback, useState } from 'react';

import { Banner, useAttempt } from '../../../components';
import { GLYPH } from '../../../modules/icons';
import { TEXT } from '../../../modules/strings';
import { listDrafts } from '../../../store/drafts';

const Drafts = () => {
  const navigation = useNavigation();
  const attempt = useAttempt();
  const [drafts, setDrafts] = useState([]);

  useFocusEffect(
    useCallback(() => {
      attempt(async () => setDrafts(await listDrafts()));
    }, [attempt]),
  );

  return drafts.map(({ form, id }) => (
    <Banner
      action={{ text: TEXT.vault.home.draftOpen, onPress: () => navigation.navigate('editItem', { id }) }}
      glyph={GLYPH.edit}
      key={id}
      title={TEXT.vault.home.draft(form.title.slice(0, 60))}
    />
  ));
};

export { Drafts };
