@font-face {
  font-family: Inter-Regular;
  src: url('../../src/assets/fonts/Inter-Regular.ttf');
}
@font-face {
  font-family: Inter-Italic;
  font-style: italic;
  src: url('../../src/assets/fonts/Inter-Italic.ttf');
}
@font-face {
  font-family: Inter-Medium;
  src: url('../../src/assets/fonts/Inter-Medium.ttf');
}
@font-face {
  font-family: Inter-SemiBold;
  src: url('../../src/assets/fonts/Inter-SemiBold.ttf');
}
@font-face {
  font-family: Inter-ExtraBold;
  src: url('../../src/assets/fonts/Inter-ExtraBold.ttf');
}

* {
  scrollbar-width: none;
}

html {
  display: flex;
  height: 100%;
  background: #17171f;
  color-scheme: dark;
}

body {
  width: 100%;
  height: 100%;
  margin: auto;
}

#root {
  display: flex;
  height: 100%;
  overflow: hidden;
}

/*
 * Navigators hide a covered screen with `display: none`. FlashList then measures
 * a zero-height viewport, mounts every row and loses its scroll position.
 */
#root [aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}

/* An inactive tab is only moved behind the active one, where the Tab key would still reach it. */
#root [style*='z-index: -1'] [aria-hidden='true'] {
  visibility: hidden;
}

/* On a desktop window, the body is a phone-sized frame that also contains modals. */
@media (min-width: 1000px) and (min-height: 600px) {
  body {
    width: 390px;
    max-height: 844px;
    border-radius: 28px;
    contain: paint;
  }
}
