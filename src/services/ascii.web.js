export { toText as readAscii } from '../../protocol/bytes';
