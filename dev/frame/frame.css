:root {
  color-scheme: light dark;
  accent-color: #1976d2;
  font:
    14px/1.4 system-ui,
    sans-serif;
  background: light-dark(#e8ecf1, #23272e);
}

body,
h1,
p {
  margin: 0;
}

h1 {
  font-size: 20px;
}

main {
  display: flex;
  flex-wrap: wrap;
  justify-content: center;
  align-items: flex-start;
  gap: 40px;
  padding: 16px;
}

.phone {
  position: relative;
  overflow: hidden;
  border: 10px solid #0b0b0c;
  border-radius: 52px;
  background: Canvas;
}

iframe {
  display: block;
  width: 390px;
  height: clamp(568px, 100vh - 52px, 844px);
  border: 0;
}

/* The notch and the home bar. */
.phone::before,
.phone::after {
  content: '';
  position: absolute;
  left: 50%;
  translate: -50%;
  border-radius: 20px;
  pointer-events: none;
}

.phone::before {
  top: 10px;
  width: 110px;
  height: 30px;
  background: #0b0b0c;
}

.phone::after {
  bottom: 8px;
  width: 134px;
  height: 5px;
  background: #888;
}

aside {
  display: grid;
  gap: 20px;
  width: 300px;
  max-height: calc(100vh - 72px);
  margin-top: 40px;
  overflow-y: auto;
}

fieldset,
.buttons {
  display: flex;
  flex-wrap: wrap;
  gap: 8px 14px;
  margin: 0;
  padding: 0;
  border: 0;
}

legend {
  margin-bottom: 6px;
  padding: 0;
  font-weight: 600;
}

input {
  margin: 0 6px 0 0;
}

button {
  padding: 8px 12px;
  border: 1px solid #8886;
  border-radius: 8px;
  background: Canvas;
  font: inherit;
  cursor: pointer;
}

.reminder {
  display: grid;
  width: 100%;
  text-align: start;
}
