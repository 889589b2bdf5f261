// A phone's navigator moves the screen reader's focus by itself.
const useKeptFocus = () => undefined;

export { useKeptFocus };
