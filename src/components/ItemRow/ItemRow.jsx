import { useNavigation } from '@react-navigation/native';
import PropTypes from 'prop-types';
import React, { memo } from 'react';
import { Platform } from 'react-native';

import { GLYPH } from '../../modules/icons';
import { glyphOf, linkOf, mainSecret, summaryOf, titleOf } from '../../modules/items';
import { TEXT } from '../../modules/strings';
import { Icon } from '../Icon';
import { IconButton } from '../IconButton';
import { useCopy, useOpenLink } from '../itemHooks';
import { Row } from '../Row';
import { View } from '../View';

// An item in a list, with the one thing that is most often wanted from it: its secret, or a call to a contact.
const ItemRow = memo(function ItemRow({ item, ...others }) {
  const navigation = useNavigation();
  const copy = useCopy();
  const openLink = useOpenLink();

  const title = titleOf(item);
  const secret = mainSecret(item.data);
  const phone = item.data?.type === 'contact' && item.data.fields.find(({ kind }) => kind === 'phone');
  const call = !secret && phone && linkOf(phone, Platform.OS);

  return (
    <Row
      accent={item.pinned}
      caption={summaryOf(item)}
      glyph={glyphOf(item)}
      right={
        <>
          {item.unsent && (
            <View accessible aria-label={TEXT.vault.unsent} role="img">
              <Icon glyph={GLYPH.upload} muted small />
            </View>
          )}
          {secret && (
            <IconButton
              glyph={GLYPH.copy}
              label={TEXT.vault.home.copy(secret.label, title)}
              onPress={() => copy(secret.value, secret.label)}
            />
          )}
          {call && (
            <IconButton glyph={GLYPH.phone} label={TEXT.vault.field.open.phone(title)} onPress={() => openLink(call)} />
          )}
        </>
      }
      title={title}
      onPress={() => navigation.navigate('item', { id: item.id })}
      {...others}
    />
  );
});

ItemRow.propTypes = { item: PropTypes.object.isRequired };

export { ItemRow };
