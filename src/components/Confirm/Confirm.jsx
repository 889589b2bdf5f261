import PropTypes from 'prop-types';
import React from 'react';

import { TEXT } from '../../modules/strings';
import { Button } from '../Button';
import { Grid } from '../Grid';
import { Sheet } from '../Sheet';
import { Text } from '../Text';

const Confirm = ({ action = TEXT.common.continue, cancel = TEXT.common.cancel, danger, text, title, onClose }) => (
  <Sheet
    footer={
      <Grid>
        <Button outlined onPress={() => onClose(false)}>
          {cancel}
        </Button>
        <Button danger={danger} onPress={() => onClose(true)}>
          {action}
        </Button>
      </Grid>
    }
    title={title}
  >
    {text ? <Text center>{text}</Text> : null}
  </Sheet>
);

Confirm.propTypes = {
  action: PropTypes.string,
  cancel: PropTypes.string,
  danger: PropTypes.bool,
  text: PropTypes.node,
  title: PropTypes.string,
  onClose: PropTypes.func.isRequired,
};

export { Confirm };
