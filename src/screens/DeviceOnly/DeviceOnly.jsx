import React from 'react';

import { NameForm } from '../../components/NameForm';

const DeviceOnly = () => <NameForm deviceOnly />;

export { DeviceOnly };
