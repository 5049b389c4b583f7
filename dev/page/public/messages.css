#messages {
  display: flex;
  flex-direction: column;
  gap: 8px;
  padding: 0;
  list-style: none;
}

.empty {
  display: none;
}

#messages:empty + .empty {
  display: grid;
  gap: 8px;
  justify-items: center;
  padding: 48px 16px 64px;
  text-align: center;
}

summary {
  display: flex;
  gap: 12px;
  align-items: center;
  padding: 12px 16px 12px 12px;
  border-radius: 16px;
  list-style: none;
  cursor: pointer;
}

summary::after {
  flex: none;
  width: 8px;
  height: 8px;
  border: solid var(--muted);
  border-width: 0 2px 2px 0;
  content: '';
  rotate: 45deg;
}

[open] > summary::after {
  rotate: 225deg;
}

.channel {
  flex: none;
  width: 48px;
  text-align: center;
}

.gist {
  display: grid;
  flex: 1;
  overflow-wrap: anywhere;
}

.gist strong {
  font-weight: 600;
}

.code {
  padding: 6px 10px;
  border-radius: 8px;
  background: var(--slab);
  color: var(--brand-text);
  font-size: 16px;
  font-weight: 700;
  letter-spacing: 0.08em;
  user-select: all;
}

details :is(iframe, pre) {
  display: block;
  width: 100%;
  border: 0;
  border-top: 1px solid var(--line);
  border-radius: 0 0 16px 16px;
}

details iframe {
  box-sizing: content-box;
}

details pre {
  padding: 16px;
  font: inherit;
  white-space: pre-wrap;
  overflow-wrap: anywhere;
}

details .button {
  margin: 12px 0 12px 12px;
}

/* The code is in the row's own words too. */
@media (width < 560px) {
  .code {
    display: none;
  }
}
