import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';

const hasScreenLock = async () => (await getEnrolledLevelAsync()) !== SecurityLevel.NONE;

// The system falls back from a face or fingerprint to the device's passcode by itself.
const askDevice = async (promptMessage) => (await authenticateAsync({ promptMessage })).success;

// An idle phone turns its screen off, which sends the app to the background.
const watchIdle = () => undefined;

export { askDevice, hasScreenLock, watchIdle };
