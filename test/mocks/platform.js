import { NativeModules } from 'react-native';

const constants = NativeModules.PlatformConstants.getConstants();

// React Native's preset leaves out the model, which every Android phone reports.
NativeModules.PlatformConstants.getConstants = () => ({ ...constants, Model: 'Test phone' });
