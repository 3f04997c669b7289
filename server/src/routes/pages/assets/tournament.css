/* Fixtures, tables and the bracket. */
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
  line-height: 1.25;
  white-space: normal;
}
.champion svg,
.champion img {
  flex: none;
  width: 44px;
  height: 44px;
}
.champion .icon {
  color: #f59e0b;
}
.number {
  font-size: 19px;
}
.fixtures {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(260px, 1fr));
  gap: 8px;
}
.fixtures li,
.bracket li {
  display: grid;
  grid-template-columns: 100%;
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
  gap: 16px;
  margin: 0 -16px;
  padding: 0 16px 4px;
  overflow-x: auto;
}
.bracket section {
  display: flex;
  flex: 1 0 170px;
  flex-direction: column;
  gap: 4px;
  min-width: 0;
}
.bracket ol {
  display: grid;
  flex: 1;
  grid-auto-rows: 1fr;
  grid-template-columns: 100%;
}
.bracket li {
  position: relative;
  align-items: center;
  padding: 4px 0;
}
/* Connectors: ::after joins each pair of fixtures, and ::before leads from the pair to the next round. */
.bracket section:not(:last-child) li::after,
.bracket section + section li::before {
  content: '';
  position: absolute;
  box-sizing: border-box;
  top: 50%;
  width: 8px;
  border: solid var(--border-strong);
}
.bracket section + section li::before {
  right: 100%;
  border-width: 1px 0 0;
}
.bracket section:not(:last-child) li::after {
  left: 100%;
  height: 50%;
  border-width: 1px 1px 0 0;
  border-radius: 0 6px 0 0;
}
.bracket section:not(:last-child) li:nth-child(even)::after {
  top: 0;
  transform: scaleY(-1);
}
