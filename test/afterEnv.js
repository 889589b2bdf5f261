import { configure } from '@testing-library/react-native';

// A screen is compiled when it is first opened, which takes a while with a cold cache on a busy machine.
configure({ asyncUtilTimeout: 30_000 });
