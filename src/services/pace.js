// A phone does the cipher's work on another thread, so there is nothing to spread out.
const paced = (task) => task;

export { paced };
