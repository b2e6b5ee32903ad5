@font-face {
  font-family: Nunito-SemiBold;
  src: url('/fonts/Nunito-SemiBold.ttf');
}

@font-face {
  font-family: Nunito-ExtraBold;
  src: url('/fonts/Nunito-ExtraBold.ttf');
}

@font-face {
  font-family: Nunito-Black;
  src: url('/fonts/Nunito-Black.ttf');
}

html {
  font-synthesis: none;
  text-rendering: geometricPrecision;
  -webkit-font-smoothing: antialiased;
}
