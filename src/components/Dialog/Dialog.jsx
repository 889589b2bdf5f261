import PropTypes from 'prop-types';
import React, { useEffect, useRef, useState } from 'react';

import { requests } from './requests';
import { sheetClosed } from '../../services/sheets';

const Dialog = ({ navigation, route }) => {
  const { id } = route.params;
  const [request] = useState(() => requests.get(id));
  const result = useRef();

  // The caller goes on only once the sheet has left the stack, so that its own navigation lands on the right screen.
  useEffect(
    () => () => {
      requests.delete(id);
      sheetClosed();
      request.resolve(result.current);
    },
    [id, request],
  );

  const handleClose = (value) => {
    if (!navigation.isFocused()) return;
    result.current = value;
    navigation.goBack();
  };

  return <request.Component {...request.props} onClose={handleClose} />;
};

Dialog.propTypes = { navigation: PropTypes.object.isRequired, route: PropTypes.object.isRequired };

export { Dialog };
