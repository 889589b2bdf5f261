import PropTypes from 'prop-types';
import React from 'react';

import { Button, Sheet, Text } from '../../../components';
import { ItemFields } from '../../../components/ItemFields';
import { TEXT } from '../../../modules/strings';

const Version = ({ byline, data, restorable, onClose }) => (
  <Sheet
    footer={
      restorable && (
        <Button accent onPress={() => onClose(true)}>
          {TEXT.vault.history.restore}
        </Button>
      )
    }
    title={data.title}
  >
    <Text caption center muted>
      {[data.about, byline].filter(Boolean).join(' · ')}
    </Text>
    <ItemFields data={data} />
  </Sheet>
);

Version.propTypes = {
  byline: PropTypes.string.isRequired,
  data: PropTypes.object.isRequired,
  restorable: PropTypes.bool,
  onClose: PropTypes.func.isRequired,
};

export { Version };
