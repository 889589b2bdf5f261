const TURN_MS = 8;

// Not a timer, which a hidden tab holds back for up to a minute.
const nextTask = () =>
  new Promise((resolve) => {
    const { port1, port2 } = new MessageChannel();
    port1.onmessage = () => resolve(port1.close());
    port2.postMessage(null);
  });

let turn;

// Chromium runs WebCrypto on the main thread and answers within the same task, so a batch of calls would freeze the
// screen. Once a task has had its turn, further calls wait for the next.
const paced =
  (task) =>
  async (...values) => {
    for (;;) {
      turn ??= { endsAt: performance.now() + TURN_MS, over: nextTask().then(() => (turn = undefined)) };
      if (performance.now() < turn.endsAt) return task(...values);

      await turn.over;
    }
  };

export { paced };
