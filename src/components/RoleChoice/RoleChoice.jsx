import PropTypes from 'prop-types';
import React from 'react';

import { ROLES } from '../../../protocol/roster';
import { TEXT } from '../../modules/strings';
import { Choice } from '../Choice';

const OPTIONS = [...ROLES].reverse().map((value) => ({ text: TEXT.common.roles[value], value }));

const RoleChoice = ({ value, ...others }) => (
  <Choice {...others} hint={TEXT.family.roleMeans[value]} label={TEXT.family.role} options={OPTIONS} value={value} />
);

RoleChoice.propTypes = { value: PropTypes.oneOf(ROLES).isRequired };

export { RoleChoice };
