/* Notices, documents and forms. */
.notice {
  display: flex;
  flex: 1;
  flex-direction: column;
  align-items: center;
  justify-content: center;
  gap: 12px;
  padding: 24px 0;
  text-align: center;
  text-wrap: balance;
}
.notice p {
  max-width: 320px;
}
.notice .button {
  width: 100%;
  max-width: 360px;
  margin-top: 12px;
}
.emblem {
  display: grid;
  place-items: center;
  width: 112px;
  height: 112px;
  margin-bottom: 8px;
  border-radius: 50%;
  background: var(--primary-soft);
  color: var(--primary);
}
.emblem .icon {
  width: 56px;
  height: 56px;
}

article {
  padding-top: 8px;
  line-height: 1.5;
}
article ul {
  display: grid;
  gap: 8px;
  padding-left: 20px;
}
article form {
  margin: 12px 0;
}
/* Moves the address to the next line whole, instead of breaking it at a hyphen. */
p > a[href^='mailto:'] {
  display: inline-block;
}
.summary {
  padding: 12px 16px;
  border-radius: 12px;
  background: var(--primary-soft);
}
.link-row {
  display: flex;
  flex-wrap: wrap;
  column-gap: 24px;
}
.text-link {
  align-self: start;
  padding: 11px 0;
  font-weight: 700;
}
label {
  font-size: 14px;
  font-weight: 700;
}
input {
  height: 50px;
  padding: 0 12px;
  border: 1px solid var(--border-strong);
  border-radius: 12px;
  background: var(--background);
  color: inherit;
  font: inherit;
  font-size: 16px;
}
.error {
  color: var(--danger);
  font-size: 14px;
}
