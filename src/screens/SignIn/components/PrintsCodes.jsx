import PropTypes from 'prop-types';
import React, { useEffect, useState } from 'react';

import { Banner } from '../../../components';
import { GLYPH } from '../../../modules/icons';
import { TEXT } from '../../../modules/strings';
import { vault } from '../../../store';

const PrintsCodes = ({ server }) => {
  const [prints, setPrints] = useState(false);

  // A server that cannot be reached is reported when the code is asked for.
  useEffect(() => {
    vault.serverInfo(server).then(
      ({ printsCodes }) => setPrints(printsCodes),
      () => setPrints(false),
    );
  }, [server]);

  return prints ? <Banner glyph={GLYPH.server} text={TEXT.account.signIn.printsCodes} /> : null;
};

PrintsCodes.propTypes = { server: PropTypes.string.isRequired };

export { PrintsCodes };
