import PropTypes from 'prop-types';
import React from 'react';

import { RecoverySheet } from './components/RecoverySheet';
import { SheetMaker } from './components/SheetMaker';

const HandOver = ({ route: { params: { only, preset } = {} } }) =>
  preset === 'phrase' ? <RecoverySheet /> : <SheetMaker emergency={preset === 'emergency'} key={preset} only={only} />;

HandOver.propTypes = { route: PropTypes.object.isRequired };

export { HandOver };
