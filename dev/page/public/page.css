* {
  box-sizing: border-box;
  margin: 0;
}

body {
  max-width: 1160px;
  margin: 0 auto;
  padding-bottom: 8px;
  background: var(--page);
  color: var(--text);
  font:
    500 14px/1.45 Montserrat,
    system-ui,
    sans-serif;
}

h1 {
  display: flex;
  flex: 1;
  flex-wrap: wrap;
  gap: 0 12px;
  align-items: center;
  font-size: 24px;
  font-weight: 700;
}

h2 {
  font-size: 20px;
  font-weight: 600;
}

h3 {
  font-size: 16px;
  font-weight: 600;
}

:focus-visible {
  outline: 2px solid var(--brand-text);
  outline-offset: 2px;
}

main {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 8px;
  align-items: start;
}

.slab {
  display: flex;
  flex-direction: column;
  gap: 12px;
  padding: 20px 16px;
  border-radius: 24px;
  background: var(--slab);
}

header.slab {
  flex-direction: row;
  align-items: center;
  margin-bottom: 8px;
  border-radius: 0 0 24px 24px;
}

.well {
  border-radius: 16px;
  background: var(--well);
}

.heading {
  display: flex;
  align-items: center;
  justify-content: space-between;
}

.muted {
  color: var(--muted);
}

.small {
  font-size: 12px;
}

.chip {
  padding: 4px 10px;
  border-radius: 8px;
  background: var(--brand-tint);
  color: var(--brand-text);
  font-size: 12px;
  font-weight: 600;
  white-space: nowrap;
}

.good {
  background: var(--good-tint);
  color: var(--good);
}

.bad,
.problem {
  background: var(--bad-tint);
  color: var(--bad);
}

.problem {
  padding: 12px 16px;
  border-radius: 12px;
  font-weight: 600;
}

.button {
  display: inline-flex;
  align-items: center;
  justify-content: center;
  min-height: 44px;
  padding: 0 16px;
  border: 0;
  border-radius: 12px;
  background: var(--brand);
  color: var(--on-brand);
  font: inherit;
  font-weight: 600;
  text-decoration: none;
  cursor: pointer;
}

.button.quiet {
  background: var(--brand-tint);
  color: var(--brand-text);
}

.button:hover {
  filter: brightness(0.94);
}

.button:active {
  scale: 0.98;
}

.person {
  display: grid;
  grid-template-columns: auto 1fr;
  gap: 12px;
  align-items: center;
  padding: 12px;
}

.person .button {
  grid-column: 1 / -1;
}

@media (width >= 860px) {
  body {
    padding-inline: 16px;
  }

  main {
    grid-template-columns: 360px minmax(0, 1fr);
  }

  .slab {
    padding: 20px 24px;
  }
}
