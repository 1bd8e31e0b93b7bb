body {
  display: flex;
  align-items: flex-start;
  gap: 32px;
  margin: 0;
  padding: 16px;
  background: #26272a;
  color: #ddd;
  color-scheme: dark;
  font:
    13px/1.5 'Segoe UI',
    system-ui,
    sans-serif;
}

#root {
  display: flex;
  flex: none;
  flex-direction: column;
  width: 393px;
  height: 852px;
  overflow: clip;
  background: #000;
}

/* iOS draws neither focus rings nor permanent scroll bars. */
#root * {
  outline: none;
  scrollbar-width: none;
}

.time-picker {
  align-self: center;
  padding: 24px;
  border: 0;
  background: none;
  color: #fff;
  font:
    300 40px 'Segoe UI',
    system-ui,
    sans-serif;
}

#panel {
  max-width: 640px;
}

#panel h1 {
  margin: 0;
  font-size: 18px;
}

#panel section {
  display: grid;
  grid-template-columns: 130px 1fr;
  padding: 6px 0;
  border-top: 1px solid #3a3a3a;
}

#panel h2 {
  margin: 0;
  font-size: inherit;
}

#panel section div {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 6px;
  overflow-wrap: anywhere;
}

@media (max-width: 720px) {
  body {
    flex-direction: column;
    padding: 0;
  }
}
