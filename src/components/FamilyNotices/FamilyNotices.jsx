const FamilyNotices = () => null;

export { FamilyNotices };
