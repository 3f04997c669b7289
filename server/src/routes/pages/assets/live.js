// Keeps a public match or tournament page current. The server renders and escapes all markup.
const POLL_INTERVAL_MS = 3000;
const ENDED_POLL_INTERVAL_MS = 30_000;
const REQUEST_TIMEOUT_MS = 10_000;

const TIME_FORMATS = {
  date: new Intl.DateTimeFormat('en-GB', { weekday: 'short', day: 'numeric', month: 'short' }),
  time: new Intl.DateTimeFormat('en-GB', { timeStyle: 'short' }),
};

const content = document.getElementById('content');
let etag = content.dataset.etag;
let timeoutId;

function localizeTimes() {
  for (const element of content.querySelectorAll('time')) {
    element.textContent = TIME_FORMATS[element.dataset.part].format(new Date(element.dateTime));
  }
}

function getHeading() {
  return content.querySelector('h1').textContent;
}

function replaceContent(html) {
  const previousHeading = getHeading();
  const scrollLeft = document.getElementById('bracket')?.scrollLeft;
  content.innerHTML = html;
  localizeTimes();
  document.getElementById('bracket')?.scrollTo({ left: scrollLeft });
  if (getHeading() !== previousHeading) {
    document.title = `${getHeading()} · Rondo`;
    document.getElementById('announcement').textContent = getHeading();
  }
}

/** Returns false when the server did not confirm the content. */
async function refreshContent() {
  const response = await fetch(content.dataset.path, {
    headers: { 'if-none-match': etag },
    signal: AbortSignal.timeout?.(REQUEST_TIMEOUT_MS),
  });
  if (response.status === 404) {
    location.reload();
  } else if (response.status === 200) {
    replaceContent(await response.text());
    etag = response.headers.get('etag');
  }
  return response.status < 400;
}

function schedulePoll() {
  const hasEnded = content.firstElementChild.dataset.hasEnded === 'true';
  clearTimeout(timeoutId);
  timeoutId = setTimeout(pollContent, hasEnded ? ENDED_POLL_INTERVAL_MS : POLL_INTERVAL_MS);
}

async function pollContent() {
  if (!document.hidden) {
    document.getElementById('connection').hidden = await refreshContent().catch(() => false);
    schedulePoll();
  }
}

document.addEventListener('visibilitychange', pollContent);
localizeTimes();
schedulePoll();
