const useUnlock = () => async () => true;

export { useUnlock };
