html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
}
#root {
  display: flex;
  flex-direction: column;
}
/* Yoga's defaults for Text. With CSS's, a row that overflows on a phone would fit in the browser. */
:where([dir='auto']:not(input, textarea)) {
  flex-shrink: 0;
  min-width: 0;
  max-width: 100%;
}
@font-face {
  font-family: PretendardStd-Regular;
  src: url(../../frontend/src/assets/fonts/PretendardStd-Regular.otf);
}
@font-face {
  font-family: PretendardStd-SemiBold;
  src: url(../../frontend/src/assets/fonts/PretendardStd-SemiBold.otf);
}
@font-face {
  font-family: PretendardStd-Bold;
  src: url(../../frontend/src/assets/fonts/PretendardStd-Bold.otf);
}
@font-face {
  font-family: MaterialDesignIcons;
  src: url(@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf);
}
