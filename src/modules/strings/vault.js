const vault = {};

export { vault };
