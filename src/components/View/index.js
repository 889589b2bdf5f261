export { View } from '@satoshi-ltd/nano-design';
