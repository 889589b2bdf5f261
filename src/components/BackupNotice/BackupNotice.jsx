const BackupNotice = () => null;

export { BackupNotice };
