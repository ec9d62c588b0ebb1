/* The values of the app's src/theme, and the styles of plain elements. */

@font-face {
  font-family: Inter;
  font-weight: 400;
  src: url('fonts/Inter-Regular.ttf');
}

@font-face {
  font-family: Inter;
  font-weight: 600;
  src: url('fonts/Inter-SemiBold.ttf');
}

:root {
  color-scheme: light dark;
  --header: light-dark(#007b8e, #0b4650);
  --header-inset: light-dark(#00606f, #07323a);
  --on-header: #fff;
  --primary: light-dark(#007b8e, #66d9e8);
  --on-primary: light-dark(#fff, #00363f);
  --accent: light-dark(#119fb3, #66d9e8);
  --background: light-dark(#f5f7fa, #10181b);
  --surface: light-dark(#fff, #1b262b);
  --text: light-dark(#12292e, #e9f1f3);
  --secondary-text: light-dark(#566a70, #9fb2b8);
  --divider: light-dark(#e2e8f0, #2c3a40);
  --outline: #7c8f95;
  --backdrop: rgb(6 18 21 / 55%);
  --shadow: 0 1px 4px light-dark(rgb(18 41 46 / 8%), rgb(0 0 0 / 20%));
  --strong-shadow: 0 8px 28px light-dark(rgb(18 41 46 / 24%), rgb(0 0 0 / 50%));
  --error-text: light-dark(#b3261e, #ffb4ab);
  --tone-background: light-dark(#e3f4f6, #12393f);
  --tone-text: light-dark(#00606f, #a5ecf5);
}

.success {
  --tone-background: light-dark(#e2f5e9, #173826);
  --tone-text: light-dark(#1b6b3a, #8fe0aa);
}

.warning {
  --tone-background: light-dark(#fff1d9, #3f2e10);
  --tone-text: light-dark(#8a5200, #ffcb80);
}

.error {
  --tone-background: light-dark(#fde8e6, #47201d);
  --tone-text: var(--error-text);
}

.info {
  --tone-background: light-dark(#e7eefd, #1f2e52);
  --tone-text: light-dark(#2b55b8, #b3c8ff);
}

.neutral {
  --tone-background: light-dark(#ecf0f2, #2a363b);
  --tone-text: light-dark(#4d5c61, #bcc9cd);
}

* {
  box-sizing: border-box;
}

html {
  scroll-padding-block: 96px;
}

body {
  margin: 0;
  background: var(--background);
  color: var(--text);
  font: 0.875rem/1.45 Inter, system-ui, sans-serif;
  overflow-wrap: break-word;
}

h1, h2, h3, p, ul, dl, dd, fieldset {
  margin: 0;
  padding: 0;
}

h1, h2, h3, strong, legend {
  font-weight: 600;
}

h1 {
  font-size: 1.625rem;
  line-height: 1.25;
}

h2, legend {
  padding: 0;
  font-size: 1.125rem;
}

h3 {
  font-size: 1rem;
}

small {
  display: block;
  color: var(--secondary-text);
  font-size: 0.8125rem;
}

code {
  color: var(--primary);
  font: inherit;
  font-weight: 600;
  user-select: all;
}

/* A caption wraps between its items before it wraps inside one. */
small span {
  display: inline-block;
  overflow-wrap: anywhere;
}

ul {
  list-style: none;
}

fieldset {
  min-width: 0;
  border: 0;
}

a {
  color: inherit;
  text-decoration: none;
}

button, input, select, textarea {
  border: 0;
  background: none;
  color: inherit;
  font: inherit;
}

button, summary {
  cursor: pointer;
}

:focus-visible {
  outline: 2px solid var(--primary);
  outline-offset: 2px;
}

.muted {
  color: var(--secondary-text);
}

.figure {
  font-variant-numeric: tabular-nums;
  white-space: nowrap;
}

.icon {
  flex: none;
  width: 22px;
  height: 22px;
  fill: currentColor;
}
