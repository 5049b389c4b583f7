const messages = document.getElementById('messages');
const connection = document.getElementById('connection');
const live = new EventSource('/messages/live');

function showConnection(text, tone) {
  connection.textContent = text;
  connection.className = `chip ${tone}`;
}

live.addEventListener('open', () => showConnection('Live', 'good'));
live.addEventListener('error', () => showConnection('Server stopped', 'bad'));
live.addEventListener('message', ({ data }) => {
  const { id, row } = JSON.parse(data);
  if (!document.getElementById(id)) messages.insertAdjacentHTML('afterbegin', row);
});

// Grows each frame to the height of its mail. Load events do not bubble, hence the capture.
messages.addEventListener(
  'load',
  ({ target: frame }) => {
    frame.style.height = `${frame.contentDocument.documentElement.scrollHeight}px`;
  },
  { capture: true },
);
