// Loaded into the demo ahead of its code, so that the pictures show a school day's times.
// The parent sends a time, and the clock runs on from there. Node loads it, so it is JavaScript.
const realNow = Date.now;
let ahead = 0;
Date.now = () => realNow() + ahead;

process.on('message', (time) => {
  ahead = time - realNow();
  process.send('set');
});
process.channel?.unref();
