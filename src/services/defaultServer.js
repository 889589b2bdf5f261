// A build can name its family's server, so that nobody has to type the address.
const defaultServer = process.env.EXPO_PUBLIC_SERVER ?? '';

export { defaultServer };
