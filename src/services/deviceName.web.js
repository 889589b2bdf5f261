// In order, since each user agent also names the ones that it descends from.
const BROWSERS = { Edge: /Edg/, Firefox: /Firefox|FxiOS/, Chrome: /Chrome|CriOS/, Safari: /Safari/, Browser: /./ };
const SYSTEMS = { iPhone: /iPhone/, iPad: /iPad/, Android: /Android/, Mac: /Mac/, Windows: /Windows/, Linux: /Linux/ };

const firstOf = (patterns) => Object.keys(patterns).find((name) => patterns[name].test(navigator.userAgent));

const deviceName = [firstOf(BROWSERS), firstOf(SYSTEMS)].filter(Boolean).join(' on ');

export { deviceName };
