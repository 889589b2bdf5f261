import { useNavigation } from '@react-navigation/native';
import React from 'react';
import { useSelector } from 'react-redux';

import { style } from './SyncStatus.style';
import { GLYPH } from '../../modules/icons';
import { TEXT } from '../../modules/strings';
import { selectSyncSummary } from '../../store/sync';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { Touch } from '../Touch';
import { View } from '../View';

const SyncStatus = () => {
  const navigation = useNavigation();
  const { glyph, line, status } = useSelector(selectSyncSummary);

  const error = status === 'attention';

  return (
    <Touch label={TEXT.sync.status.label(line)} onPress={() => navigation.navigate('sync')} style={style.status}>
      <Icon error={error} glyph={glyph} muted small />
      <View flex>
        <Text bold={error} caption error={error} muted>
          {line}
        </Text>
      </View>
      <Icon glyph={GLYPH.forward} muted small />
    </Touch>
  );
};

export { SyncStatus };
