const Reminders = () => null;

export { Reminders };
