// The stack starts afresh at each stage, so a screen that should open in the next one waits here.
const intent = { route: undefined };

export { intent };
