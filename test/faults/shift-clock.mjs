// Loaded ahead of the server, so that a test can say how long it was down without waiting for that.
const realNow = Date.now;
const shift = Number(process.env.CLOCK_SHIFT);
Date.now = () => realNow() + shift;
