/* The colours, radii and type sizes are those of the app's theme. */
@font-face {
  font-family: Inter;
  src: url(inter-regular.woff2);
  font-display: swap;
}
@font-face {
  font-family: Inter;
  font-weight: 700;
  src: url(inter-bold.woff2);
  font-display: swap;
}
@font-face {
  font-family: Barlow;
  font-weight: 700;
  src: url(barlow-condensed-bold.woff2);
  font-display: swap;
}

:root {
  --background: #f9fafb;
  --surface: #ffffff;
  --raised: #f3f4f6;
  --border: #e5e7eb;
  --border-strong: #cbd2dc;
  --text: #111827;
  --text-secondary: #4b5563;
  --primary: #047857;
  --on-primary: #ffffff;
  --primary-soft: #e3f5ee;
  --danger: #dc2626;
  --warning: #92400e;
  --warning-soft: #fef3c7;
  --golazo: #b45309;
  --live: #dc2626;
  --backdrop-opacity: 0.18;
}
@media (prefers-color-scheme: dark) {
  :root {
    --background: #0f172a;
    --surface: #1e293b;
    --raised: #334155;
    --border: #334155;
    --border-strong: #526179;
    --text: #f8fafc;
    --text-secondary: #a8b5c7;
    --primary: #10b981;
    --on-primary: #022c22;
    --primary-soft: #123b39;
    --danger: #f87171;
    --warning: #fbbf24;
    --warning-soft: #332b22;
    --golazo: #fbbf24;
    --backdrop-opacity: 0.34;
  }
}

* {
  box-sizing: border-box;
  margin: 0;
  padding: 0;
}
[hidden] {
  display: none !important;
}
body {
  display: flex;
  flex-direction: column;
  max-width: 640px;
  min-height: 100dvh;
  margin: auto;
  padding: 0 16px;
  background: var(--background);
  color: var(--text);
  font:
    15px/1.4 Inter,
    system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}
main,
.stack,
article,
.padded {
  display: flex;
  flex-direction: column;
  gap: 12px;
}
main {
  flex: 1;
  gap: 24px;
}
h1 {
  font-size: 26px;
  line-height: 1.2;
  letter-spacing: -0.5px;
}
h2 {
  font-size: 16px;
}
.stack > h2,
article > h2 {
  margin-top: 12px;
}
h3,
small {
  display: block;
  color: var(--text-secondary);
  font-size: 12px;
}
ol {
  list-style: none;
}
a,
.accent {
  color: var(--primary);
}
.secondary {
  color: var(--text-secondary);
}
.visually-hidden {
  position: absolute;
  width: 1px;
  height: 1px;
  overflow: hidden;
  clip-path: inset(50%);
}
.icon {
  flex: none;
  width: 22px;
  height: 22px;
  fill: currentColor;
}
.card {
  border: 1px solid var(--border);
  border-radius: 16px;
  background: var(--surface);
}
.padded {
  gap: 8px;
  padding: 16px;
}
.top-bar {
  display: flex;
  align-items: center;
  justify-content: space-between;
  min-height: 68px;
}
.brand {
  display: flex;
  align-items: center;
  gap: 8px;
  font-size: 21px;
  font-weight: 700;
  letter-spacing: -0.4px;
}
.brand img {
  border-radius: 9px;
}
footer {
  display: flex;
  flex-wrap: wrap;
  justify-content: center;
  padding: 16px 0;
}
footer a {
  padding: 14px 10px;
  color: var(--text-secondary);
  font-size: 12px;
}

.button {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 6px;
  min-height: 50px;
  padding: 4px 16px;
  border: 0;
  border-radius: 12px;
  background: var(--primary);
  color: var(--on-primary);
  font: inherit;
  font-weight: 700;
  text-decoration: none;
  cursor: pointer;
}
.button:active,
.button:disabled {
  opacity: 0.7;
}
.compact {
  min-height: 44px;
  font-size: 14px;
}
.outlined,
.compact {
  border: 1px solid var(--border);
  background: var(--raised);
  color: var(--text);
}
.danger {
  background: var(--live);
  color: #fff;
}
.button-row {
  display: grid;
  grid-auto-columns: 1fr;
  grid-auto-flow: column;
  gap: 8px;
  margin-top: 4px;
}
.pill {
  padding: 3px 10px;
  border-radius: 99px;
  background: var(--raised);
  font-size: 12px;
  font-weight: 700;
  white-space: nowrap;
}
.pill.live {
  background: var(--live);
  color: #fff;
}
.banner {
  padding: 10px 12px;
  border-radius: 12px;
  background: var(--warning-soft);
  color: var(--warning);
  font-size: 14px;
}
