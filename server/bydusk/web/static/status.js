const MINUTE_MS = 60_000;
// The server sends an update each minute, so a longer silence means that the connection is broken.
const MESSAGE_TIMEOUT_MS = 75_000;
const CONNECT_TIMEOUT_MS = 15_000;
const MIN_RECONNECT_DELAY_MS = 500;
const MAX_RECONNECT_DELAY_MS = 8_000;
const COPY_FEEDBACK_MS = 2_000;
const NOT_AVAILABLE_CLOSE_CODE = 4404;

const { pagePath } = document.querySelector('[data-page-path]').dataset;
const regionSignatures = new Map();
let serverClockOffsetMs = 0;
let socket = null;
let connectionTimer = null;
let reconnectDelayMs = MIN_RECONNECT_DELAY_MS;

/** Must return the same text as format_duration in formatting.py. */
function formatDuration(durationMs) {
  const totalMinutes = Math.max(0, Math.floor(durationMs / MINUTE_MS));
  const day = Math.floor(totalMinutes / 1440);
  const hour = Math.floor(totalMinutes / 60) % 24;
  const counts = day ? { day, hour } : { hour, minute: totalMinutes % 60 };
  const parts = Object.entries(counts)
    .filter(([, count]) => count)
    .map(([unit, count]) => (count === 1 ? `${count} ${unit}` : `${count} ${unit}s`));
  return parts.join(' ') || 'less than a minute';
}

/** Ages use the server's time, because the device's clock can be wrong. */
function synchronizeClock(root) {
  serverClockOffsetMs = Date.parse(root.querySelector('main').dataset.generatedAt) - Date.now();
}

function updateElapsedTimes() {
  const now = Date.now() + serverClockOffsetMs;
  for (const element of document.querySelectorAll('[data-elapsed-since]')) {
    const label = formatDuration(now - Date.parse(element.dataset.elapsedSince));
    if (element.textContent !== label) element.textContent = label;
  }
  document.title = `${document.querySelector('h1').textContent} · Bydusk`;
}

function announceText(text) {
  document.getElementById('announcement').textContent = text;
}

/** Stores the region's HTML without its ages, and returns whether that HTML changed. */
function storeRegionSignature(region) {
  const signature = region.outerHTML.replace(/(<span data-elapsed-since[^>]*>)[^<]*/g, '$1');
  const hasChanged = regionSignatures.get(region.id) !== signature;
  regionSignatures.set(region.id, signature);
  return hasChanged;
}

/** Replaces only the changed regions, so that focus, selection and images in the others stay. */
function applyUpdate(html) {
  const update = new DOMParser().parseFromString(html, 'text/html');
  synchronizeClock(update);
  for (const region of [...update.querySelectorAll('[data-region]')].filter(storeRegionSignature)) {
    document.getElementById(region.id).replaceWith(region);
    if (region.id === 'hero') announceText(`Update: ${region.querySelector('h1').textContent}`);
  }
  updateElapsedTimes();
}

function setConnectionTimer(callback, delayMs) {
  clearTimeout(connectionTimer);
  connectionTimer = setTimeout(callback, delayMs);
}

function discardSocket() {
  if (!socket) return;
  socket.onmessage = socket.onclose = null;
  socket.close();
}

function handleConnectionLoss() {
  discardSocket();
  document.body.dataset.connection = 'lost';
  // The jitter spreads out the reconnections after a server restart.
  setConnectionTimer(openSocket, reconnectDelayMs * (1 + Math.random() / 2));
  reconnectDelayMs = Math.min(reconnectDelayMs * 2, MAX_RECONNECT_DELAY_MS);
}

function openSocket() {
  discardSocket();
  socket = new WebSocket(`${location.origin.replace('http', 'ws')}${pagePath}/live`);
  setConnectionTimer(handleConnectionLoss, CONNECT_TIMEOUT_MS);
  socket.onmessage = ({ data }) => {
    applyUpdate(data);
    document.body.dataset.connection = 'live';
    reconnectDelayMs = MIN_RECONNECT_DELAY_MS;
    setConnectionTimer(handleConnectionLoss, MESSAGE_TIMEOUT_MS);
  };
  socket.onclose = ({ code }) => {
    handleConnectionLoss();
    if (code === NOT_AVAILABLE_CLOSE_CODE) location.replace(pagePath);
  };
}

/** Selects the text as well, so that it can be copied by hand if clipboard access is denied. */
async function copyCoordinates(button) {
  const source = button.parentElement.querySelector('.line');
  getSelection().selectAllChildren(source);
  await navigator.clipboard.writeText(source.textContent);
  const label = button.querySelector('span');
  label.textContent = 'Copied';
  announceText(`Copied ${source.textContent}`);
  setTimeout(() => (label.textContent = 'Copy'), COPY_FEEDBACK_MS);
}

document.addEventListener('click', ({ target }) => {
  const copyButton = target.closest('[data-copy]');
  if (copyButton) copyCoordinates(copyButton);
  if (target.closest('[data-print]')) print();
});

// The change made by this page's own form must not alter or replace the page before the response.
addEventListener('submit', (event) => {
  if (event.defaultPrevented) return;
  discardSocket();
  setConnectionTimer(handleConnectionLoss, CONNECT_TIMEOUT_MS);
});

// A phone suspends the socket and the timers of a hidden page.
document.addEventListener('visibilitychange', () => {
  if (document.hidden) return;
  if (document.body.dataset.connection === 'live') document.body.dataset.connection = 'connecting';
  openSocket();
});
addEventListener('offline', handleConnectionLoss);
addEventListener('online', openSocket);

document.body.dataset.connection = 'connecting';
document.querySelectorAll('[data-region]').forEach(storeRegionSignature);
synchronizeClock(document);
setInterval(updateElapsedTimes, 1000);
openSocket();
