import { useNavigation } from '@react-navigation/native';
import React, { memo } from 'react';
import { useSelector } from 'react-redux';

import { Drafts } from './Drafts';
import { Button, Card, Grid, Text, Tile } from '../../../components';
import { DueBanner } from '../../../components/DuePayments';
import { FamilyNotices } from '../../../components/FamilyNotices';
import { useAddItem } from '../../../components/itemHooks';
import { LockNotice } from '../../../components/LockNotice';
import { SyncStatus } from '../../../components/SyncStatus';
import { GLYPH } from '../../../modules/icons';
import { TEXT } from '../../../modules/strings';
import { selectEditableCategories, selectItems } from '../../../store/items';

const Shortcuts = memo(function Shortcuts() {
  const navigation = useNavigation();
  const addItem = useAddItem();
  const isEmpty = useSelector((state) => selectItems(state).length === 0);
  const canAdd = useSelector(selectEditableCategories).length > 0;
  const { emergency, home } = TEXT.vault;

  return (
    <>
      <Grid>
        <Tile
          accent
          caption={emergency.caption}
          glyph={GLYPH.emergency}
          title={emergency.title}
          onPress={() => navigation.navigate('emergency')}
        />
        <Tile
          caption={home.handOverCaption}
          glyph={GLYPH.handOver}
          title={home.handOver}
          onPress={() => navigation.navigate('handOver')}
        />
      </Grid>
      <SyncStatus />
      <FamilyNotices />
      <DueBanner />
      <Drafts />
      {isEmpty && canAdd && (
        <Card outlined>
          <Text>{home.firstText}</Text>
          <Button onPress={() => addItem({})}>{home.first}</Button>
        </Card>
      )}
      <LockNotice />
    </>
  );
});

export { Shortcuts };
