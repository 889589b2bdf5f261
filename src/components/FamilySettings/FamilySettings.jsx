const FamilySettings = () => null;

export { FamilySettings };
