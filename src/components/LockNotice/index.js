export * from './LockNotice';
export * from './PinOffer';
