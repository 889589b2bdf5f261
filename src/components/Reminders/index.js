export * from './Reminders';
