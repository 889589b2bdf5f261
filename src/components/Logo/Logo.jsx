import React from 'react';
import { Image } from 'react-native';

import { style } from './Logo.style';
import icon from '../../../assets/favicon.png';

const Logo = () => <Image aria-hidden source={icon} style={style.logo} />;

export { Logo };
