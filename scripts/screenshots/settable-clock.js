// Loaded into the demo ahead of its code, so that the pictures show a school day's times.
// It begins at START_AT. The parent sends later times, and the clock runs on from each.
// Node loads it, so it is JavaScript.
const realNow = Date.now;
let ahead = Number(process.env.START_AT) - realNow();
Date.now = () => realNow() + ahead;

process.on('message', (time) => {
  ahead = time - realNow();
  process.send('set');
});
process.channel?.unref();
