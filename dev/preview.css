@font-face {
  font-family: Fraunces-SemiBold;
  src: url('../assets/fonts/Fraunces-SemiBold.ttf');
}
@font-face {
  font-family: Inter-Regular;
  src: url('../assets/fonts/Inter-Regular.ttf');
}
@font-face {
  font-family: Inter-Italic;
  src: url('../assets/fonts/Inter-Italic.ttf');
}
@font-face {
  font-family: Inter-SemiBold;
  src: url('../assets/fonts/Inter-SemiBold.ttf');
}
@font-face {
  font-family: Lucide;
  src: url('@react-native-vector-icons/lucide/fonts/Lucide.ttf');
}

html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
  color-scheme: light dark;
  background: light-dark(#faf7f0, #141814);
}
#root {
  display: flex;
}
/* Phones show neither permanent scroll bars nor a ring around a focused text field. */
* {
  scrollbar-width: none;
}
input:focus,
textarea:focus {
  outline: none;
}

#root.framed {
  align-items: center;
  justify-content: center;
  background: light-dark(#d9d3c5, #0a0c0a);
}
.framed iframe {
  width: 390px;
  height: min(844px, 100% - 48px);
  border: 8px solid #2a2f27;
  border-radius: 32px;
}

/*
 * A phone keeps the layout of a covered screen. The navigators' web versions remove it, and FlashList then measures
 * every row as 0 high and mounts them all.
 */
#root [aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  content-visibility: hidden;
  pointer-events: none;
}
