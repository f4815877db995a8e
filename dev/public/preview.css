:root {
  color-scheme: light dark;
  --desk: #cfc8f0;
  --page: #e6e1ff;
  --ink: #1a0f63;
}
@media (prefers-color-scheme: dark) {
  :root {
    --desk: #16123a;
    --page: #08061c;
    --ink: #d5ceff;
  }
}

html,
body {
  height: 100%;
  margin: 0;
  overflow: hidden;
}
body {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 40px;
  background: var(--desk);
  color: var(--ink);
  font:
    15px/1.4 Oxanium_400Regular,
    system-ui,
    sans-serif;
}

#phone {
  position: relative;
  width: 100%;
  height: 100%;
  overflow: clip;
  cursor: default;
  background: var(--page);
}
#phone * {
  scrollbar-width: none;
}
/* As on a phone, a text area grows with its text. */
#phone textarea {
  field-sizing: content;
}
/* As on a phone, a covered screen or tab is not drawn, and keeps its size. */
#root [aria-hidden='true'][style^='background-color']:not([dir]) {
  display: flex !important;
  content-visibility: hidden;
}
#root {
  display: flex;
  height: 100%;
}

#root:empty::before {
  content: 'Starting Daykeep…';
  margin: auto;
}

#controls {
  display: none;
  flex-direction: column;
  gap: 8px;
}
#controls :is(h2, h3, p) {
  margin: 0;
  font-weight: normal;
}
#controls h3 {
  margin-top: 16px;
  font-size: 13px;
}
#controls label {
  display: flex;
  align-items: center;
  gap: 8px;
  min-height: 32px;
}
#palettes {
  display: grid;
  grid-auto-flow: column;
  gap: 4px;
}

:is(#controls, #alerts) button {
  min-height: 44px;
  border: solid var(--ink);
  border-width: 0 1px;
  border-radius: 5px;
  background: color-mix(in srgb, var(--ink) 8%, transparent);
  color: inherit;
  font: inherit;
  cursor: pointer;
}

#alerts {
  position: absolute;
  inset: 8px 8px auto;
  display: grid;
  gap: 6px;
  max-height: 50%;
  overflow: auto;
}
#alerts section {
  display: grid;
  grid-template-columns: 1fr 1fr;
  gap: 8px;
  padding: 10px;
  border: 1px solid var(--ink);
  border-radius: 16px;
  background: var(--desk);
}
#alerts section > :first-child {
  grid-column: 1 / -1;
  border: 0;
  background: none;
  text-align: left;
  white-space: pre-line;
}
#alerts section > :first-child::first-line {
  font-size: 17px;
}

.date-input {
  box-sizing: border-box;
  width: 100%;
  min-height: 56px;
  padding: 0 12px;
  border: 1px solid;
  border-radius: 5px;
  background: none;
  font: 20px Oxanium_400Regular;
}

/* Narrower windows, tablets among them, give the app the whole page. */
@media (min-width: 900px) {
  #phone {
    width: 390px;
    height: min(844px, 100% - 32px);
    border-radius: 24px;
    outline: 1px solid var(--ink);
  }
  #controls {
    display: flex;
    width: 260px;
  }
  #close-controls {
    display: none;
  }
}
@media (max-width: 899px) {
  .show-controls #controls {
    position: fixed;
    inset: 0;
    z-index: 1;
    display: flex;
    justify-content: flex-end;
    padding: 16px;
    background: var(--desk);
  }
}
