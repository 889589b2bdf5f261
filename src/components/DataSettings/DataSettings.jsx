const DataSettings = () => null;

export { DataSettings };
