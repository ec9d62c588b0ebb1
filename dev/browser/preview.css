@font-face {
  font-family: Inter-Regular;
  src: url('../../src/assets/fonts/Inter-Regular.ttf');
}
@font-face {
  font-family: Inter-Medium;
  src: url('../../src/assets/fonts/Inter-Medium.ttf');
}
@font-face {
  font-family: Inter-SemiBold;
  src: url('../../src/assets/fonts/Inter-SemiBold.ttf');
}
@font-face {
  font-family: Inter-Bold;
  src: url('../../src/assets/fonts/Inter-Bold.ttf');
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
}
#root {
  display: flex;
  overflow: clip;
}

/* A phone draws no scroll bars or focus rings. */
#root * {
  scrollbar-width: none;
}
input,
textarea {
  outline: none;
}

.workbench {
  display: flex;
  flex: 1;
  justify-content: center;
  gap: 40px;
  padding: 24px;
  overflow: auto;
  background: #dbe3e6;
  color: #12292e;
  font: 14px/20px Inter-Regular;
}
.phone {
  flex: none;
  width: 390px;
  height: min(844px, 100%);
  border: 0;
  border-radius: 40px;
  box-shadow: 0 0 0 8px #12292e;
}
.panel {
  width: 340px;
}
.panel fieldset {
  display: grid;
  grid-template-columns: 100%;
  min-width: 0;
  gap: 8px;
  margin: 0 0 12px;
  padding: 12px 16px;
  border: 0;
  border-radius: 16px;
  background: white;
}
.panel legend {
  float: left;
  padding: 0;
  font-family: Inter-SemiBold;
}
.panel label,
.panel .row {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 12px;
}
.panel p {
  margin: 0;
  color: #566a70;
}
.panel :is(button, select, input:not([type='checkbox'])) {
  box-sizing: border-box;
  width: 140px;
  min-width: 0;
  padding: 4px 8px;
  border: 1px solid #7c8f95;
  border-radius: 8px;
  background: #f5f7fa;
  font: inherit;
}
