/* Badges, the scoreboard and the timeline. */
.badge {
  flex: none;
  width: 24px;
  height: 24px;
  border-radius: 25%;
  color: var(--border-strong);
  fill: var(--raised);
  object-fit: cover;
}
.badge rect {
  fill: #111827e6;
}
.badge text {
  fill: #fff;
  font:
    700 25px Barlow,
    sans-serif;
  letter-spacing: 1px;
  text-anchor: middle;
}
.score,
.minute,
.number {
  font-family: Barlow, sans-serif;
  font-weight: 700;
  white-space: nowrap;
}

.hero {
  position: relative;
  isolation: isolate;
  display: grid;
  gap: 16px;
  padding: 16px 12px;
  overflow: hidden;
  text-align: center;
}
.backdrop {
  position: absolute;
  z-index: -1;
  width: 100%;
  height: 100%;
  opacity: var(--backdrop-opacity);
}
.scoreboard {
  display: grid;
  grid-template-columns: minmax(0, 1fr) auto minmax(0, 1fr);
  gap: 8px;
}
.side,
.centre {
  display: flex;
  flex-direction: column;
  align-items: center;
  gap: 6px;
}
.side .badge {
  width: 64px;
  height: 64px;
}
.side b {
  max-width: 100%;
  overflow: hidden;
  overflow-wrap: normal;
  text-overflow: ellipsis;
  font-size: clamp(12px, 3.6vw, 15px);
}
.centre {
  grid-area: 1 / 2;
  gap: 4px;
}
.score {
  font-size: clamp(44px, 14vw, 60px);
  line-height: 64px;
}
.kick-off {
  font-size: 40px;
}

.timeline {
  padding: 8px 12px;
}
.timeline li {
  display: flex;
  align-items: center;
  gap: 12px;
  padding: 9px 0;
}
.timeline .away {
  flex-direction: row-reverse;
  text-align: right;
}
.timeline b {
  font-size: 14px;
}
.timeline .accent {
  white-space: nowrap;
}
.timeline .period {
  justify-content: center;
  color: var(--text-secondary);
  font-size: 12px;
  font-weight: 700;
}
.minute {
  flex: none;
  width: 40px;
  color: var(--text-secondary);
  font-size: 17px;
}
.timeline:not(:has(.minute:not(:empty))) .minute {
  display: none;
}
.golazo .icon {
  color: var(--golazo);
}
.ownGoal .icon,
.missed .icon,
.red .icon,
.secondYellow .icon {
  color: #ef4444;
}
.yellow .icon {
  color: #facc15;
}
.saved .icon {
  color: var(--text-secondary);
}
.sub .icon {
  color: var(--primary);
}
