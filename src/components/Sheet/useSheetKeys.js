// A phone closes a sheet with its back button or the screen reader's escape gesture.
const useSheetKeys = () => undefined;

export { useSheetKeys };
