:root {
  color-scheme: dark;
  --ground: #0e0f13;
  --panel: #191b22;
  --raised: #242733;
  --line: #2f3342;
  --text: #f4f5f7;
  --quiet: #9aa0b2;
  --accent: #c6f432;
  --danger: #ff8080;
}

* {
  box-sizing: border-box;
  margin: 0;
}

body {
  display: flex;
  flex-direction: column;
  max-width: 480px;
  min-height: 100dvh;
  margin-inline: auto;
  padding: 20px;
  background: var(--ground);
  color: var(--text);
  font:
    1rem/1.45 system-ui,
    sans-serif;
  font-variant-numeric: tabular-nums;
  overflow-wrap: anywhere;
}

header {
  display: flex;
  align-items: center;
  gap: 10px;
  font-size: 1.125rem;
  font-weight: 700;
}

.logo {
  display: grid;
  width: 28px;
}

main,
form {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 16px;
}

main {
  margin-block: auto;
  padding-block: 24px 40px;
}

h1 {
  font-size: 1.875rem;
  line-height: 1.2;
  letter-spacing: -0.4px;
}

a {
  color: inherit;
}

label {
  display: grid;
  gap: 8px;
  font-size: 0.875rem;
  font-weight: 600;
}

input[type='email'] {
  width: 100%;
  min-height: 52px;
  padding-inline: 16px;
  border: 1px solid var(--quiet);
  border-radius: 14px;
  background: var(--panel);
  color: inherit;
  font:
    1rem system-ui,
    sans-serif;
}

:focus-visible {
  outline: 2px solid var(--text);
  outline-offset: 2px;
}

.quiet {
  color: var(--quiet);
}

.panel {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 8px;
  padding: 16px;
  border-radius: 20px;
  background: var(--panel);
}

.code {
  font:
    700 1.25rem ui-monospace,
    monospace;
  user-select: all;
}

.row {
  display: flex;
  gap: 12px;
}

.row > * {
  flex: auto;
}

.button {
  display: grid;
  place-items: center;
  min-height: 52px;
  padding: 8px 16px;
  border: 0;
  border-radius: 14px;
  background: var(--raised);
  color: var(--text);
  font: inherit;
  font-weight: 700;
  text-align: center;
  text-decoration: none;
  cursor: pointer;
}

.button:active {
  opacity: 0.6;
}

.button.main {
  background: var(--accent);
  color: var(--ground);
}

.button.danger {
  background: var(--danger);
  color: var(--ground);
}
