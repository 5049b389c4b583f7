body {
  max-width: 460px;
}

main.slab {
  gap: 24px;
  align-items: stretch;
}

form {
  display: grid;
  gap: 8px;
}

.button {
  min-height: 52px;
}

.sum {
  text-align: center;
  text-wrap: balance;
  overflow-wrap: anywhere;
}

.amount {
  font-size: 36px;
  font-weight: 700;
}

label.well {
  display: grid;
  padding: 8px 14px;
  border-radius: 12px;
}

label:focus-within {
  outline: 2px solid var(--brand-text);
}

label input {
  width: 100%;
  padding: 0;
  border: 0;
  background: none;
  color: inherit;
  font: inherit;
  font-size: 18px;
}

label input:focus-visible {
  outline: none;
}

.test-card {
  flex-wrap: wrap;
  justify-content: space-between;
  padding-inline: 14px;
  background: var(--well);
  color: var(--text);
  font-variant-numeric: tabular-nums;
}
