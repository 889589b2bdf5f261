// A phone gives no notice before it ends an app.
const warnBeforeUnload = () => undefined;

export { warnBeforeUnload };
