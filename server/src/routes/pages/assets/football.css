/* The scoreboard, timeline, table and bracket. */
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
  grid-template-columns: 1fr auto 1fr;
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
  font-size: 14px;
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
.golazo .icon,
.champion .icon {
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

.tournament {
  background: linear-gradient(135deg, var(--primary-soft), var(--surface));
}
.team {
  display: flex;
  align-items: center;
  gap: 8px;
  min-height: 28px;
}
.team b {
  flex: 1;
  overflow: hidden;
  font-size: 14px;
  text-overflow: ellipsis;
  white-space: nowrap;
}
.team .pill {
  padding: 1px 6px;
}
.team.secondary b {
  font-weight: 400;
}
.champion {
  gap: 12px;
  margin-top: 8px;
}
.champion b {
  font-size: 18px;
}
.champion svg,
.champion img {
  width: 44px;
  height: 44px;
}
.number {
  font-size: 19px;
}
.fixtures {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(260px, 1fr));
  gap: 8px;
}
.fixture {
  padding: 10px 12px;
}
.fixture .button {
  margin-top: 8px;
}
.fixture-status {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 8px;
  margin-bottom: 4px;
}

table {
  width: 100%;
  border-collapse: collapse;
  table-layout: fixed;
  color: var(--text-secondary);
  font-size: 14px;
  text-align: center;
}
th {
  width: 36px;
  height: 36px;
  font-size: 12px;
}
th.optional {
  width: 26px;
}
td {
  height: 44px;
  border-top: 1px solid var(--border);
  white-space: nowrap;
}
.name {
  width: auto;
  text-align: left;
}
td.name,
.points {
  color: var(--text);
}
.qualifying {
  background: linear-gradient(var(--primary), var(--primary)) left / 3px 24px no-repeat;
  color: var(--primary);
}
@media (max-width: 420px) {
  .optional {
    display: none;
  }
}

.bracket {
  display: flex;
  gap: 12px;
  margin: 0 -16px;
  padding: 0 16px 4px;
  overflow-x: auto;
}
.bracket section {
  display: flex;
  flex: 1 0 224px;
  flex-direction: column;
  gap: 8px;
  min-width: 0;
}
.bracket ol {
  display: grid;
  flex: 1;
  grid-auto-rows: 1fr;
  grid-template-columns: 100%;
  align-items: center;
  gap: 8px;
}
