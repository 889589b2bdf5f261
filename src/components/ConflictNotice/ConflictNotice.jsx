const ConflictNotice = () => null;

export { ConflictNotice };
