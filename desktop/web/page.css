@font-face {
  font-family: Lato;
  src: url('../../assets/fonts/Lato.ttf');
}

@font-face {
  font-family: Lato;
  font-weight: 600 900;
  src: url('../../assets/fonts/Lato_bold.ttf');
}

@font-face {
  font-family: MaterialDesignIcons;
  font-display: block;
  src: url('../../node_modules/@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
}

html,
body,
#root {
  height: 100%;
}

body {
  overflow: hidden;
}

#root {
  display: flex;
}

/* Korean breaks between words, not between syllables. */
:lang(ko) {
  word-break: keep-all;
}
