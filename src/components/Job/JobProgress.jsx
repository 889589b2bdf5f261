import PropTypes from 'prop-types';
import React from 'react';

import { TEXT } from '../../modules/strings';
import { Progress } from '../Progress';
import { Text } from '../Text';

const { working } = TEXT.transfer;

const JobProgress = ({ progress }) => (
  <>
    <Progress label={working} value={progress} />
    <Text caption center muted>
      {working}
    </Text>
  </>
);

JobProgress.propTypes = { progress: PropTypes.number.isRequired };

export { JobProgress };
