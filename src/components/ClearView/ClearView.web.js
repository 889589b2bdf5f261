// A browser moves the page for its keyboard.
export { View as ClearView } from '../View';
