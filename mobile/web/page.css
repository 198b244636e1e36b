@font-face {
  font-family: 'Inter-Regular';
  src: url('../assets/fonts/Inter-Regular.ttf');
  font-display: swap;
}

@font-face {
  font-family: 'Inter-Medium';
  src: url('../assets/fonts/Inter-Medium.ttf');
  font-display: swap;
}

@font-face {
  font-family: 'Inter-SemiBold';
  src: url('../assets/fonts/Inter-SemiBold.ttf');
  font-display: swap;
}

@font-face {
  font-family: 'MaterialDesignIcons';
  src: url('@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
  font-display: block;
}

html,
body,
#root {
  height: 100%;
  margin: 0;
  /* A sideways swipe turns the calendar's page, not the browser's history. */
  overscroll-behavior-x: none;
}

body {
  overflow: hidden;
  background: #111;
  -webkit-font-smoothing: antialiased;
}

/* The screens are made for a phone, so a wide window shows them as a column. */
#root {
  display: flex;
  max-width: 720px;
  margin: 0 auto;
  overflow: hidden;
}

/*
 * React Navigation takes a covered screen out of the layout, and draws a covered
 * tab under the open one. Hidden this way, neither costs a frame anything, and
 * their lists keep their sizes for the way back.
 */
@supports (content-visibility: hidden) {
  [aria-hidden='true'][style*='display: none'],
  [style='z-index: -1;'] {
    display: flex !important;
    content-visibility: hidden;
  }
}

/* A field's own border shows its focus. */
input,
textarea {
  outline: none;
}
