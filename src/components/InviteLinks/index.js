export * from './InviteLinks';
