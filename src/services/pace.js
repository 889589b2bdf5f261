// A phone encrypts on another thread and answers in a later task, so there is nothing to spread out.
const paced = (task) => task;

export { paced };
