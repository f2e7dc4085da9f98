body {
  background: #d5dde1;
}

#root {
  position: relative;
  overflow: clip;
}

/* A phone has no focus ring on its fields, no scrollbar gutter and no text selection by drag. */
* {
  scrollbar-width: none;
  user-select: none;
}

input,
textarea {
  outline: none;
  user-select: text;
}

/* A multiline field grows with its text, as on a phone. */
textarea {
  field-sizing: content;
}

/* A browser scrolls a hidden overflow to reveal a control, which would shift an opening sheet. */
[style*='overflow: hidden'] {
  overflow: clip !important;
}

/* A list with no height mounts every row, so a covered screen keeps its size. */
[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}

@media (prefers-color-scheme: dark) {
  body {
    background: #05090b;
  }
}

/* The app keeps the window's full height, which its sheets are sized from. */
@media (min-width: 600px) {
  body {
    display: flex;
    align-items: center;
    justify-content: center;
  }

  #root {
    flex: none !important;
    width: 390px;
    box-shadow: 0 24px 64px rgb(10 61 74 / 30%);
  }
}
