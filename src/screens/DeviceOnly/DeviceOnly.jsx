import React from 'react';

import { NameForm } from '../../components/NameForm';
import { TEXT } from '../../modules/strings';

const DeviceOnly = () => <NameForm text={TEXT.account.deviceOnly} />;

export { DeviceOnly };
