body {
  display: flex;
  justify-content: center;
  align-items: center;
  gap: 40px;
  height: 100vh;
  margin: 0;
  background: #c9d1de;
  color: #102a43;
  font:
    13px/1.4 Inter,
    system-ui,
    sans-serif;
}

#phone {
  flex: none;
  width: 390px;
  height: min(844px, 100vh - 44px);
  border: 10px solid #05090e;
  border-radius: 52px;
  background: #000;
  box-shadow: 0 20px 50px #102a4355;
}

#panel {
  box-sizing: border-box;
  width: 360px;
  height: min(864px, 100vh - 24px);
  padding: 4px 20px 20px;
  overflow-y: auto;
  border-radius: 16px;
  background: #fff;
  accent-color: #006ba1;
}

h2 {
  margin: 16px 0 6px;
  color: #486581;
  font-size: 11px;
  letter-spacing: 0.06em;
  text-transform: uppercase;
}

label {
  display: grid;
  grid-template-columns: 136px minmax(0, 1fr);
  align-items: center;
  min-height: 30px;
}

select,
button,
input:is([type='text'], [type='number']) {
  padding: 4px 8px;
  border: 1px solid #d9e2ec;
  border-radius: 8px;
  background: #f4f6fa;
  color: inherit;
  font: inherit;
}

input[type='checkbox'] {
  justify-self: start;
}

input[aria-invalid='true'] {
  border-color: #ba1b1b;
}

button {
  margin: 6px 6px 0 0;
  background: #dcedf7;
  color: #006ba1;
  font-weight: 600;
  cursor: pointer;
}

ol {
  max-height: 120px;
  margin: 0;
  padding: 0;
  overflow-y: auto;
  list-style: none;
  overflow-wrap: anywhere;
  white-space: pre-wrap;
}

li {
  padding: 4px 0;
  border-bottom: 1px solid #d9e2ec;
}
