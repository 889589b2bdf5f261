import PropTypes from 'prop-types';
import React from 'react';
import { useSelector } from 'react-redux';

import { Banner, Text } from '../../../components';
import { GLYPH } from '../../../modules/icons';
import { TEXT } from '../../../modules/strings';
import { selectAccount, selectSync } from '../../../store';

const OwnerGrant = ({ title }) => {
  const { email } = useSelector(selectAccount);
  const { enabled } = useSelector(selectSync);

  return (
    <Banner
      glyph={GLYPH.server}
      text={`${enabled ? '' : `${TEXT.plans.grantNeedsSync} `}${TEXT.plans.grantText}`}
      title={title}
    >
      <Text caption mono selectable>
        {TEXT.plans.grantCommand(email)}
      </Text>
    </Banner>
  );
};

OwnerGrant.propTypes = {
  title: PropTypes.string.isRequired,
};

export { OwnerGrant };
