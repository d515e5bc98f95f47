@font-face {
  font-family: Rubik-Regular;
  src: url('../../src/assets/fonts/Rubik-Regular.ttf');
}

@font-face {
  font-family: Rubik-Medium;
  src: url('../../src/assets/fonts/Rubik-Medium.ttf');
}

@font-face {
  font-family: Rubik-Bold;
  src: url('../../src/assets/fonts/Rubik-Bold.ttf');
}

@font-face {
  font-family: MaterialDesignIcons;
  src: url('@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
}

html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: clip;
}

#root {
  display: flex;
}

* {
  scrollbar-width: none;
}

/* As on a phone: text shrinks only if told to, and then breaks long words. */
:where([dir='auto']) {
  flex-shrink: 0;
  min-width: 0;
}

/* Fields draw their own focus. */
input:focus,
textarea:focus {
  outline: none;
}

/* A notch and a home bar: react-native-safe-area-context measures this element. */
body > div[style*='safe-area-inset'] {
  padding: 47px 0 34px !important;
}

dialog {
  border: 0;
  border-radius: 14px;
  font: 16px system-ui;
}

.stand-in {
  display: grid;
  gap: 12px;
  margin: 0;
  font: 16px system-ui;
}

.stand-in label {
  display: grid;
  gap: 8px;
}

.stand-in :is(input, button) {
  min-width: 0;
  min-height: 36px;
  font: inherit;
}

.camera {
  position: absolute;
  inset: 0;
  grid-template-columns: 1fr auto;
  align-content: start;
  padding: 12px;
  background: #263238;
}
