import { useNavigation } from '@react-navigation/native';
import React from 'react';
import { useSelector } from 'react-redux';

import { formatDayAt } from '../../modules/days';
import { GLYPH } from '../../modules/icons';
import { TEXT } from '../../modules/strings';
import { selectBackedUpAt } from '../../store/transfer';
import { Section } from '../Section';
import { Setting } from '../Setting';

const { transfer } = TEXT;
const ROUTES = ['handOver', 'backup', 'restore', 'import', 'export'];

const DataSettings = () => {
  const navigation = useNavigation();
  const backedUpAt = useSelector(selectBackedUpAt);
  const lastBackup = transfer.backup.caption(backedUpAt && formatDayAt(backedUpAt));

  return (
    <Section small title={transfer.section}>
      {ROUTES.map((route) => (
        <Setting
          caption={route === 'backup' ? lastBackup : transfer[route].caption}
          glyph={GLYPH[route]}
          key={route}
          title={transfer[route].title}
          onPress={() => navigation.navigate(route)}
        />
      ))}
    </Section>
  );
};

export { DataSettings };
