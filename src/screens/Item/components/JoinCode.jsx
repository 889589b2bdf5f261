import PropTypes from 'prop-types';
import React from 'react';

import { QR, Text } from '../../../components';
import { SecretSheet } from '../../../components/SecretSheet';
import { TEXT } from '../../../modules/strings';

const JoinCode = ({ code, title, onClose }) => (
  <SecretSheet title={title} onClose={onClose}>
    <QR label={TEXT.vault.item.joinLabel} value={code} />
    <Text center muted>
      {TEXT.vault.item.joinText}
    </Text>
  </SecretSheet>
);

JoinCode.propTypes = {
  code: PropTypes.string.isRequired,
  title: PropTypes.string.isRequired,
  onClose: PropTypes.func.isRequired,
};

export { JoinCode };
