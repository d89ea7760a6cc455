/* Makes the browser behave like a phone. */

html,
body,
#root {
  height: 100%;
  margin: 0;
}

/* The transform makes the body the containing block of modals, which have a fixed position. */
body {
  overflow: hidden;
  transform: translateZ(0);
}

#root {
  display: flex;
}

/* A wide window shows the app at phone size. The app reads its frame from the root element. */
@media (min-width: 900px) {
  html {
    width: 390px;
    height: min(844px, 100vh);
    margin: max(0px, calc(50vh - 422px)) auto 0;
    overflow: hidden;
    background: #d9d6cd;
  }

  body {
    border-radius: 44px;
    box-shadow: 0 24px 64px rgb(0 0 0 / 25%);
  }
}

/* react-native-safe-area-context reads the insets from this element's padding. */
body > div[style*='safe-area-inset'] {
  padding: 47px 0 34px !important;
}

@media (max-height: 700px) and (max-width: 899px) {
  body > div[style*='safe-area-inset'] {
    padding: 20px 0 0 !important;
  }
}

/* On a phone, `textAlign: 'left'` means the start of the layout direction. */
html[dir='rtl'] [style*='text-align: left'] {
  text-align: right !important;
}

/* A phone shows a caret in a focused input, and no scroll bar at rest. */
input,
textarea {
  outline: none;
}

* {
  scrollbar-width: none;
}

/* A covered screen keeps its views on a phone. Without a size, a virtualized list mounts every row. */
#root [aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  z-index: -1;
}
