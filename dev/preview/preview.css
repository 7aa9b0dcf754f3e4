@font-face {
  font-family: Inter-Regular;
  src: url('../../src/assets/fonts/Inter-Regular.ttf');
}

@font-face {
  font-family: Inter-Medium;
  src: url('../../src/assets/fonts/Inter-Medium.ttf');
}

@font-face {
  font-family: Inter-Bold;
  src: url('../../src/assets/fonts/Inter-Bold.ttf');
}

@font-face {
  font-family: Inter-ExtraBold;
  src: url('../../src/assets/fonts/Inter-ExtraBold.ttf');
}

html,
body,
#root {
  height: 100%;
  margin: 0;
}

#root {
  display: flex;
  overflow: hidden;
}

/* A tap on a phone sets no text caret outside a field. */
body {
  user-select: none;
}

/* A phone draws no outline around a focused field. */
input,
textarea {
  outline: none;
}

/* Yoga does not shrink a flex item by default. */
svg {
  flex-shrink: 0;
}

/* A phone keeps the layout of a covered screen, which `display: none` would discard. */
[aria-hidden='true'][style*='display: none;'] {
  display: flex !important;
  content-visibility: hidden;
}

[data-scaled] {
  font-size: var(--scaled-font-size) !important;
  line-height: var(--scaled-line-height) !important;
}

.workbench {
  display: flex;
  flex: 1;
  justify-content: center;
  gap: 32px;
  padding: 20px;
  background: #dde3ec;
  color: #1b1f27;
  font: 13px Inter-Regular;
}

.phone {
  flex: none;
  align-self: center;
  width: 390px;
  height: min(844px, 100% - 52px);
  overflow: hidden;
  border: solid #141a24;
  border-width: 26px 10px;
  border-radius: 32px;
  box-shadow: 0 20px 50px #141a2440;
}

.phone iframe {
  display: block;
  width: 100%;
  height: 100%;
  border: 0;
}

.panel {
  flex: 0 1 660px;
  overflow-y: auto;
  padding: 20px;
  border-radius: 20px;
  background: #fff;
}

.panel h1 {
  margin: 0;
  font: 22px Inter-ExtraBold;
}

.panel .actions {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
  margin-bottom: 16px;
}

.panel .groups {
  columns: 270px;
  column-gap: 24px;
}

.panel fieldset {
  margin: 0 0 16px;
  padding: 0;
  border: 0;
  break-inside: avoid;
}

.panel legend {
  padding: 0 0 4px;
  color: #565e6c;
  font: 12px Inter-Bold;
  letter-spacing: 0.8px;
  text-transform: uppercase;
}

.panel label {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 8px;
  padding: 3px 0;
}

.panel :is(button, select) {
  padding: 6px 10px;
  border: 1px solid #e1e5ec;
  border-radius: 8px;
  background: #f8fafd;
  color: inherit;
  font: inherit;
}

.panel select {
  width: 140px;
}

/* The touch grid. Without this the browser treats two fingers as a pinch and drops moves. */
[role='application'] {
  touch-action: none;
}
