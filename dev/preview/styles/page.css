@font-face {
  font-family: Inter-Regular;
  src: url("../../../assets/fonts/Inter-Regular.ttf");
}

@font-face {
  font-family: Inter-Medium;
  src: url("../../../assets/fonts/Inter-Medium.ttf");
}

@font-face {
  font-family: Inter-SemiBold;
  src: url("../../../assets/fonts/Inter-SemiBold.ttf");
}

body {
  margin: 0;
}

/* PreviewPage sets a variable for each colour of the app's theme. */
.page {
  position: fixed;
  inset: 0;
  display: flex;
  color: var(--text);
  font:
    13px/18px Inter-Regular,
    sans-serif;
}

@media (min-width: 820px) {
  .page {
    align-items: center;
    justify-content: center;
    gap: 32px;
    background: color-mix(in srgb, var(--background), var(--text) 7%);
  }
}
