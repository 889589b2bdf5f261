export * from './FamilyNotices';
