import PropTypes from 'prop-types';
import React, { useEffect } from 'react';
import { useSelector } from 'react-redux';

import { selectCovered } from '../../store/lock';
import { Sheet } from '../Sheet';

// A sheet that shows a secret in the open, so it closes when the app is left.
const SecretSheet = ({ children, onClose, ...others }) => {
  const covered = useSelector(selectCovered);

  useEffect(() => {
    if (covered) onClose();
  }, [covered, onClose]);

  return (
    <Sheet {...others} onClose={() => onClose()}>
      {covered ? null : children}
    </Sheet>
  );
};

SecretSheet.propTypes = { children: PropTypes.node, onClose: PropTypes.func.isRequired };

export { SecretSheet };
