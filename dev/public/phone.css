:root {
  color-scheme: light dark;
  --page: light-dark(#e2e0d8, #1b211f);
  --surface: light-dark(#ffffff, #262f2b);
  --field: light-dark(#f4f3ef, #1b2320);
  --border: light-dark(#e9e8e1, #36423d);
  --text: light-dark(#182320, #eef2ef);
  --secondary-text: light-dark(#5c6661, #a3b0aa);
  --primary: light-dark(#14665d, #6fd0be);
  --primary-container: light-dark(#e0ebea, #1d3f39);
  --inset-top: 0px;
  --inset-bottom: 0px;
  --system-bar-visibility: hidden;
}

:root.has-system-bars {
  --inset-top: 50px;
  --inset-bottom: 34px;
  --system-bar-visibility: visible;
}

body {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 48px;
  height: 100dvh;
  margin: 0;
  overflow: hidden;
  background: var(--page);
  color: var(--text);
  font-family: Figtree-Regular, system-ui, sans-serif;
  text-rendering: geometricPrecision;
}

/* SafeAreaProvider reads its insets from the padding of this hidden element. */
body > [style*='safe-area-inset-top'] {
  padding-top: var(--inset-top) !important;
  padding-bottom: var(--inset-bottom) !important;
}

#phone {
  position: relative;
  flex: none;
  width: 100%;
  height: 100%;
  overflow: clip;
}

.has-frame #phone {
  width: 390px;
  height: min(844px, 100dvh - 40px);
  border-radius: 48px;
  box-shadow:
    0 0 0 9px #0b0f0e,
    0 0 0 11px #56605b,
    0 24px 60px 8px rgb(0 0 0 / 28%);
}

#root {
  display: flex;
  height: 100%;
  isolation: isolate;
  text-size-adjust: var(--text-scale);
}

/* Tab labels and avatar initials opt out of text scaling, which react-native-web ignores. */
#root [role='tab'],
#root [aria-hidden] > [dir]:only-child {
  text-size-adjust: 100%;
}

/* It also ignores the limit that AppText sets for titles. */
#root h1[style*='font-size: 28px'] {
  text-size-adjust: min(var(--text-scale), 130%);
}

/* A phone has overlay scroll bars. */
#root * {
  scrollbar-width: none;
}

/* Yoga lets text in a row shrink below the width of its longest word. */
#root [dir] {
  min-width: 0;
}

/* A phone draws no focus ring around a text field. */
#root :is(input, textarea) {
  outline: none;
  text-rendering: inherit;
}

/* A browser scrolls hidden overflow to a focused input, which displaces an opening sheet. */
#root [style*='overflow: hidden'] {
  overflow: clip !important;
}

#launch-screen:not([hidden]) {
  position: absolute;
  inset: 0;
  display: grid;
  place-content: center;
  justify-items: center;
  padding: 32px;
  background: #14665d;
  color: #ffffff;
  line-height: 1.4;
  text-align: center;
  white-space: pre-line;
}

#launch-icon {
  width: 128px;
  height: 128px;
  border-radius: 30px;
}

#status-bar,
#home-indicator {
  position: absolute;
  color: var(--text);
  pointer-events: none;
  visibility: var(--system-bar-visibility);
}

#status-bar {
  inset: 0 0 auto;
  display: grid;
  grid-template-columns: 1fr auto 1fr;
  place-items: center;
  height: var(--inset-top);
  font-family: Figtree-SemiBold, system-ui, sans-serif;
}

.camera-cutout {
  width: 108px;
  height: 30px;
  border-radius: 15px;
  background: #000000;
}

#home-indicator {
  inset: auto 0 8px;
  width: 134px;
  height: 5px;
  margin: auto;
  border-radius: 3px;
  background: currentColor;
}

#system-sheet:not(:empty) {
  position: absolute;
  inset: 0;
  display: grid;
  align-items: end;
  background: rgb(0 0 0 / 45%);
}

.contact-chooser {
  padding: 8px 20px calc(var(--inset-bottom) + 12px);
  border-radius: 20px 20px 0 0;
  background: var(--surface);
  color: var(--text);

  header {
    display: flex;
    align-items: center;
    justify-content: space-between;
  }

  h2 {
    font: 18px Figtree-SemiBold;
  }

  button {
    min-height: 44px;
    padding: 0 8px;
    border: 0;
    background: none;
    color: var(--primary);
    font: 16px Figtree-Medium;
    cursor: pointer;
  }

  .contact {
    display: grid;
    gap: 2px;
    width: 100%;
    padding: 11px 0;
    border-top: 1px solid var(--border);
    color: inherit;
    text-align: start;
  }

  small {
    color: var(--secondary-text);
  }
}
