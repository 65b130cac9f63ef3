:root {
  color-scheme: light dark;
  --surface: #ffffff;
  --field: #f6f7f9;
  --border: #d9dde3;
  --text: #111827;
  --secondary-text: #4b5563;
  --button: #1f2f46;
  --button-text: #ffffff;
  --warning: #fef3c7;
  --warning-text: #92400e;
}

@media (prefers-color-scheme: dark) {
  :root {
    --surface: #1f2937;
    --field: #111827;
    --border: #3b475a;
    --text: #f9fafb;
    --secondary-text: #d1d5db;
    --button: #f9fafb;
    --button-text: #111827;
    --warning: #44300d;
    --warning-text: #fcd34d;
  }
}

* {
  box-sizing: border-box;
  margin: 0;
}

body {
  background: var(--surface);
  color: var(--text);
  font:
    16px/1.35 system-ui,
    sans-serif;
}

main {
  max-width: 420px;
  margin: 0 auto;
  padding: 24px 20px;
  text-align: center;
}

h1 {
  margin-bottom: 8px;
  font-size: 22px;
}

a {
  color: inherit;
}

form {
  display: grid;
  gap: 14px;
  margin-top: 20px;
}

label {
  display: grid;
  gap: 6px;
  color: var(--secondary-text);
  font-size: 13px;
  font-weight: 600;
  text-align: left;
}

input,
button,
.row {
  width: 100%;
  min-height: 48px;
  border: 1px solid var(--border);
  border-radius: 12px;
  color: var(--text);
  font:
    16px system-ui,
    sans-serif;
}

input {
  padding: 0 14px;
  background: var(--field);
  font-variant-numeric: tabular-nums;
}

button {
  background: none;
  font-size: 15px;
  font-weight: 600;
  cursor: pointer;
}

button:active {
  opacity: 0.7;
}

.primary {
  min-height: 52px;
  margin-top: 6px;
  border: 0;
  background: var(--button);
  color: var(--button-text);
  font-size: 17px;
}

.test-banner {
  padding: 8px;
  background: var(--warning);
  color: var(--warning-text);
  font-size: 13px;
  font-weight: 600;
  text-align: center;
}

.amount {
  font-size: 36px;
  letter-spacing: -0.5px;
}

.caption,
.divider {
  color: var(--secondary-text);
  font-size: 13px;
}

.note {
  margin-top: 16px;
}

.columns {
  display: grid;
  grid-template-columns: 1fr 1fr;
  gap: 12px;
}

.divider {
  display: flex;
  align-items: center;
  gap: 12px;
}

.divider::before,
.divider::after {
  flex: 1;
  border-top: 1px solid var(--border);
  content: '';
}

.row {
  display: grid;
  gap: 4px;
  margin-top: 14px;
  padding: 14px;
  text-decoration: none;
}
