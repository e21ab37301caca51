/* React Native for Web falls back to Roboto as the system font. Inter, where installed, stands in for it. */
@font-face {
  font-family: Roboto;
  font-weight: 400;
  src: local('Inter-Regular'), local('Roboto-Regular');
}

@font-face {
  font-family: Roboto;
  font-weight: 500;
  src: local('Inter-Medium'), local('Roboto-Medium');
}

@font-face {
  font-family: Roboto;
  font-weight: 600;
  src: local('Inter-SemiBold'), local('Roboto-SemiBold');
}

@font-face {
  font-family: Roboto;
  font-weight: 700;
  src: local('Inter-Bold'), local('Roboto-Bold');
}

@font-face {
  font-family: Roboto;
  font-weight: 800;
  src: local('Inter-ExtraBold'), local('Roboto-ExtraBold');
}

:root {
  --inset-top: 47px;
  --inset-bottom: 24px;
}

html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
}

#root {
  display: flex;
  isolation: isolate;
}

/* A phone has no permanent scroll bars and no focus ring around text fields. */
* {
  scrollbar-width: none;
}

input,
textarea {
  min-width: 0;
  outline: none;
}

/* react-native-safe-area-context reads the insets from the padding of this hidden element. */
body > div[style*='safe-area-inset'] {
  padding: var(--inset-top) 0 var(--inset-bottom) !important;
}

#status-bar,
#home-indicator {
  position: fixed;
  color: #102a43;
  pointer-events: none;
}

#status-bar {
  display: flex;
  justify-content: space-between;
  align-items: center;
  inset: 0 28px auto;
  height: var(--inset-top);
  font:
    600 15px Roboto,
    system-ui;
}

#home-indicator {
  inset: auto calc(50% - 60px) 7px;
  height: 4px;
  border-radius: 2px;
  background: currentColor;
}

[data-bars='light-content'] :is(#status-bar, #home-indicator) {
  color: #f0f4f8;
}

[data-bars='hidden'] :is(#status-bar, #home-indicator) {
  display: none;
}

#splash {
  position: fixed;
  display: grid;
  place-content: center;
  justify-items: center;
  inset: 0;
  padding: 24px;
  background: #000;
  color: #a5b8cb;
}

#splash-message {
  overflow-wrap: anywhere;
  white-space: pre-wrap;
}

/* A multiline field grows with its text on a phone. */
textarea {
  field-sizing: content;
}

/* A browser centres the text of a button; a phone does not. */
button {
  text-align: start;
}

/* Focusing a field makes a browser scroll its overflow: hidden ancestors, which would displace a sheet. */
[role='dialog'] > div {
  overflow: clip !important;
}

/* React Native for Web ignores selectionColor, and the browser's own highlight is white on blue. */
::selection {
  color: currentcolor;
  background-color: color-mix(in srgb, currentcolor 35%, transparent);
}
