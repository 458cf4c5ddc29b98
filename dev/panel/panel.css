:root {
  --page: light-dark(#e9e3d6, #070f0e);
  --surface: light-dark(#ffffff, #172623);
  --control: light-dark(#f3eee4, #263935);
  --text: light-dark(#10211e, #f6f0e4);
  --text-muted: light-dark(#5c6965, #a3b2ac);
  --accent: light-dark(#cf3d18, #ff7a52);
  accent-color: var(--accent);
}
* {
  box-sizing: border-box;
  margin: 0;
}
body {
  background: var(--page);
  color: var(--text);
  font:
    14px Poppins-Regular,
    sans-serif;
}
h1,
h2,
strong,
output {
  font-family: Poppins-SemiBold, sans-serif;
  font-weight: normal;
}
h2 {
  font-size: 15px;
}
output {
  color: var(--accent);
  font-size: 20px;
  letter-spacing: 2px;
  user-select: all;
  white-space: nowrap;
}
section {
  display: grid;
  gap: 8px;
  padding: 16px;
  border-radius: 20px;
  background: var(--surface);
}
button,
select,
::file-selector-button {
  padding: 7px 12px;
  border: 0;
  border-radius: 999px;
  background: var(--control);
  color: var(--text);
  font:
    13px Poppins-Medium,
    sans-serif;
  cursor: pointer;
}
button:active {
  opacity: 0.7;
}
select {
  max-width: 190px;
}
input[type='file'] {
  width: 104px;
  color: transparent;
}
input[type='checkbox'] {
  width: 18px;
  height: 18px;
}
time {
  white-space: nowrap;
}
.simulator {
  display: flex;
  flex-wrap: wrap;
  align-items: start;
  justify-content: center;
  gap: 32px;
  padding: 24px;
}
.panel {
  flex: 0 1 680px;
  columns: 300px;
  column-gap: 12px;
}
.panel section {
  margin-bottom: 12px;
  break-inside: avoid;
}
.row {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 6px;
}
.row:empty {
  display: none;
}
.field {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 12px;
  overflow-wrap: anywhere;
}
.hint {
  color: var(--text-muted);
  font-size: 13px;
}
