@font-face {
  font-family: MaterialDesignIcons;
  src: url('@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
}

body {
  margin: 0;
  overflow: hidden;
}

#app {
  display: flex;
  height: 100vh;
}

/* A phone's scroll bars take no room. */
* {
  scrollbar-width: none;
}

.moment-input {
  box-sizing: border-box;
  width: 100%;
  min-width: 0;
  height: 50px;
  padding: 0 12px;
  border: 0;
  border-radius: inherit;
  background: none;
  font:
    16px -apple-system,
    'Segoe UI',
    Roboto,
    Helvetica,
    Arial,
    sans-serif;
}

.moment-input::-webkit-calendar-picker-indicator {
  margin: 0;
}
