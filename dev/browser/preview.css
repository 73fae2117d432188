@import '@fontsource/roboto/latin-400.css';
@import '@fontsource/roboto/latin-500.css';
@import '@fontsource/roboto/latin-700.css';

@font-face {
  font-family: BarlowSemiCondensed-SemiBold;
  src: url('../../assets/fonts/BarlowSemiCondensed-SemiBold.ttf');
}

body {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 32px;
  height: 100dvh;
  background: light-dark(#cfd4dd, #272c36);
  font-family: Roboto, sans-serif;
}

#app {
  position: relative;
  display: flex;
  width: 390px;
  height: min(844px, 100dvh - 32px);
  overflow: clip;
  border-radius: 28px;
  box-shadow: 0 12px 40px rgb(15 23 42 / 35%);
}

#app * {
  scrollbar-width: none;
}

/* Yoga has no automatic minimum size, so on a phone a long word wraps inside a flexible Text. */
#app [dir] {
  min-width: 0;
}

/* A FlashList inside `display: none` measures zero and then renders every row. */
#app [aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}

.date-time-input {
  padding: 14px;
  border: 1px solid var(--color-outline);
  border-radius: 12px;
  background: none;
  color: var(--color-foreground);
}

#panel {
  width: 300px;
  max-height: calc(100dvh - 32px);
  overflow: auto;
  padding: 16px 20px;
  border-radius: 16px;
  background: Canvas;
  font-size: 14px;
}

#panel summary,
#panel legend {
  font-weight: 700;
}

#panel fieldset {
  display: grid;
  gap: 8px;
  min-width: 0;
  margin-top: 16px;
  padding-top: 8px;
}

#panel label {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  gap: 4px 8px;
}

#panel :is(select, textarea, button, input:not([type='checkbox'])) {
  max-width: 100%;
  padding: 4px 8px;
  border: 1px solid GrayText;
  border-radius: 6px;
}

#panel textarea {
  width: 100%;
}

@media (max-width: 760px) {
  #app {
    width: 100%;
    height: 100%;
    border-radius: 0;
  }

  #panel {
    position: fixed;
    top: 0;
  }

  /* Collapses to a small handle at the top edge. */
  #panel:not([open]) {
    width: 48px;
    height: 6px;
    overflow: hidden;
    padding: 0;
    color: transparent;
    opacity: 0.25;
  }
}
