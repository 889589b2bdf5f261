export * from './QR';
