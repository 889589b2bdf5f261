import { useNavigation } from '@react-navigation/native';
import React, { memo } from 'react';
import { useSelector } from 'react-redux';

import { Grid, Section, Text, Tile } from '../../../components';
import { BackupNotice } from '../../../components/BackupNotice';
import { DuePayments } from '../../../components/DuePayments';
import { ExpiryRow } from '../../../components/ExpiryRow';
import { useToday } from '../../../components/hooks/useToday';
import { GLYPH } from '../../../modules/icons';
import { TEXT } from '../../../modules/strings';
import { selectCategories } from '../../../store';
import { selectItemCounts, selectNearExpiries } from '../../../store/items';

const FEW_DATES = 3;

const Overview = memo(function Overview() {
  const navigation = useNavigation();
  const categories = useSelector(selectCategories);
  const counts = useSelector(selectItemCounts);
  const today = useToday();
  const expiries = useSelector((state) => selectNearExpiries(state, today));
  const { dates, home, items, showAll } = TEXT.vault;

  const moreDates = { text: showAll(expiries.length), onPress: () => navigation.navigate('dates') };

  return (
    <>
      {expiries.length > 0 && (
        <Section action={expiries.length > FEW_DATES ? moreDates : undefined} title={dates.title}>
          {expiries.slice(0, FEW_DATES).map((expiry) => (
            <ExpiryRow expiry={expiry} key={`${expiry.record.id} ${expiry.key}`} />
          ))}
        </Section>
      )}
      <Section title={home.categories}>
        {categories.length === 0 && <Text muted>{home.noCategories}</Text>}
        <Grid>
          {categories.map((category) => (
            <Tile
              caption={items(counts[category.id] ?? 0)}
              glyph={GLYPH.category[category.kind]}
              key={category.id}
              title={TEXT.common.categoryName(category)}
              onPress={() => navigation.navigate('category', { id: category.id })}
            />
          ))}
        </Grid>
      </Section>
      <DuePayments />
      <BackupNotice />
    </>
  );
});

export { Overview };
