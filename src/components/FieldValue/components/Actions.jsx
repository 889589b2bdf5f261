import PropTypes from 'prop-types';
import React from 'react';
import { Platform } from 'react-native';

import { GLYPH } from '../../../modules/icons';
import { kindOf, linkOf } from '../../../modules/items';
import { TEXT } from '../../../modules/strings';
import { IconButton } from '../../IconButton';
import { useCopy, useOpenLink } from '../../itemHooks';

const LINK_GLYPH = { address: GLYPH.address, email: GLYPH.email, phone: GLYPH.phone, url: GLYPH.link };

const Actions = ({ compact, field }) => {
  const copy = useCopy();
  const openLink = useOpenLink();
  const { kind, label, secret, value } = field;
  const link = linkOf(field, Platform.OS);
  const copies = secret || (!compact && kind !== 'choice' && !kindOf(field).calendar);

  return (
    <>
      {link && (
        <IconButton
          glyph={LINK_GLYPH[kind]}
          label={TEXT.vault.field.open[kind](secret ? label : value)}
          solid
          onPress={() => openLink(link)}
        />
      )}
      {copies && (
        <IconButton glyph={GLYPH.copy} label={TEXT.vault.field.copy(label)} onPress={() => copy(value, label)} />
      )}
    </>
  );
};

Actions.propTypes = { compact: PropTypes.bool, field: PropTypes.object.isRequired };

export { Actions };
