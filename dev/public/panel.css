#panel:empty {
  display: none;
}

#panel {
  box-sizing: border-box;
  width: 340px;
  max-height: min(866px, 100dvh - 18px);
  padding: 20px 20px 4px;
  overflow-y: auto;
  border-radius: 24px;
  background: var(--surface);
  font-size: 14px;
  line-height: 20px;
  scrollbar-width: thin;

  :is(h1, h2, p, ul) {
    margin: 0;
    padding: 0;
  }

  h1 {
    font: 18px/26px Sora-Bold;
  }

  h2 {
    font: 13px/22px Sora-SemiBold;
  }

  :is(p, small) {
    color: var(--secondary-text);
    font-size: 13px;
    overflow-wrap: anywhere;
  }

  header {
    display: grid;
    gap: 2px;
    padding-bottom: 12px;
  }

  section {
    display: grid;
    gap: 4px;
    padding: 10px 0 12px;
    border-top: 1px solid var(--border);
  }

  :is(label, li, .button-row) {
    display: flex;
    align-items: center;
    justify-content: space-between;
    gap: 6px;
    min-height: 28px;
  }

  ul {
    display: grid;
    gap: 6px;
    grid-auto-rows: max-content;
    max-height: 200px;
    overflow-y: auto;
    scrollbar-width: thin;
  }

  li > span {
    display: grid;
    flex: 1;
    line-height: 18px;
  }

  :is(button, select) {
    border: 0;
    font: 13px Figtree-SemiBold;
    cursor: pointer;
  }

  button {
    padding: 8px 11px;
    border-radius: 16px;
    background: var(--primary-container);
    color: var(--primary);
    white-space: nowrap;
  }

  button:is(:hover, :active) {
    background: var(--primary);
    color: var(--surface);
  }

  .button-row button {
    flex: auto;
  }

  select {
    width: 140px;
    height: 28px;
    padding: 0 6px;
    border-radius: 9px;
    background: var(--field);
    color: inherit;
  }

  [role='switch'] {
    width: 40px;
    height: 24px;
    margin: 0;
    border-radius: 12px;
    appearance: none;
    background: radial-gradient(circle, var(--surface) 9px, transparent 10px)
      0 / 24px no-repeat var(--secondary-text);
    cursor: pointer;
  }

  [role='switch']:checked {
    background-color: var(--primary);
    background-position: 100%;
  }
}
