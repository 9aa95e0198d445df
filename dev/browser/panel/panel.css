body {
  margin: 0;
  background: #eef3f5;
  color: #333;
  font:
    14px/1.4 system-ui,
    sans-serif;
  accent-color: #133e87;
}

main {
  display: flex;
  flex-wrap: wrap;
  align-items: flex-start;
  justify-content: center;
  gap: 32px;
  padding: 12px;
}

iframe {
  position: sticky;
  top: 12px;
  max-height: calc(100vh - 44px);
  border: 10px solid #1c2429;
  border-radius: 28px;
  background: white;
}

.panel {
  flex: 0 1 660px;
  min-width: 320px;
  max-width: calc(100vw - 490px);
  columns: 320px;
}

h1 {
  column-span: all;
  margin: 8px 0 12px;
  color: #133e87;
  font-size: 20px;
}

h2 {
  margin: 0;
  font-size: 15px;
}

section {
  display: grid;
  gap: 8px;
  margin-bottom: 12px;
  padding: 12px 14px;
  border-radius: 10px;
  background: white;
  break-inside: avoid;
}

label,
.line {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 8px;
  min-height: 28px;
}

select,
input[type='file'] {
  width: 180px;
  font: inherit;
}

select,
button {
  padding: 4px;
}

button {
  flex: 1;
  font: inherit;
}

input[type='file'] {
  font-size: 11px;
}

input[type='checkbox'] {
  width: 18px;
  height: 18px;
}

p {
  margin: 0;
  overflow-wrap: anywhere;
}

small {
  display: block;
  color: #555;
}

code {
  user-select: all;
}

[role='alert'] {
  color: #b22222;
}
