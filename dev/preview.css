@font-face {
  font-family: 'Inter-Regular';
  src: url('../assets/fonts/Inter-Regular.ttf');
}

@font-face {
  font-family: 'Inter-SemiBold';
  src: url('../assets/fonts/Inter-SemiBold.ttf');
}

@font-face {
  font-family: 'Inter-Bold';
  src: url('../assets/fonts/Inter-Bold.ttf');
}

@font-face {
  font-family: 'Inter-ExtraBold';
  src: url('../assets/fonts/Inter-ExtraBold.ttf');
}

@font-face {
  font-family: 'BarlowCondensed-Bold';
  src: url('../assets/fonts/BarlowCondensed-Bold.ttf');
}

@font-face {
  font-family: 'MaterialDesignIcons';
  src: url('@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
}

body {
  margin: 0;
  overflow: hidden;
  background: #020617;
}

/* A desktop window shows the app at the width of a large phone. */
#root {
  display: flex;
  height: 100dvh;
  margin: 0 auto;
  overflow: hidden;
}

@media (min-width: 600px) and (min-height: 600px) {
  #root {
    max-width: 430px;
  }
}

/* Phones draw neither scroll bars that take space nor a focus ring inside a text field. */
* {
  scrollbar-width: none;
}

input,
textarea {
  outline: none;
}
