/* Teal, so that the desk is not mistaken for the app. */
:root {
  --accent: #0e7490;
  --tint: #ecfeff;
  --text: #0f172a;
  --secondary: #475569;
  --line: #e2e8f0;
  --outline: #7c8ba1;
  --inset: #f1f5f9;
  --card: #fff;
  --danger: #9f1239;
  --gutter: max(16px, 50vw - 620px);
}
* {
  box-sizing: border-box;
  margin: 0;
}
body {
  background: var(--inset);
  color: var(--text);
  font:
    14px/1.5 system-ui,
    sans-serif;
}
h1 {
  font-size: 20px;
}
h2 {
  margin-bottom: 10px;
  font-size: 16px;
}
a {
  color: var(--accent);
}
.secondary,
th,
label span {
  color: var(--secondary);
  font-size: 13px;
}
.user-text {
  white-space: pre-wrap;
  overflow-wrap: anywhere;
}
.badge {
  padding: 2px 10px;
  border-radius: 12px;
  background: var(--line);
  font-size: 12px;
  white-space: nowrap;
}

header,
nav {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 4px;
}
header {
  gap: 8px 24px;
  padding: 14px var(--gutter);
  background: var(--text);
  color: var(--card);
}
header p {
  margin-inline-start: auto;
  font-size: 13px;
}
nav a {
  color: inherit;
  font-weight: 600;
  text-decoration: none;
}
header a {
  padding: 6px 14px;
  border-radius: 18px;
}
header a[aria-current='true'] {
  background: var(--accent);
}
.tabs {
  padding: 0 var(--gutter);
  border-bottom: 1px solid var(--line);
  background: var(--card);
}
.tabs a {
  padding: 12px 16px;
}
.tabs a[aria-current='true'] {
  box-shadow: inset 0 -3px var(--accent);
  color: var(--accent);
}

main {
  display: grid;
  grid-template-columns: minmax(0, 1fr) 340px;
  gap: 16px;
  padding: 20px var(--gutter);
}
@media (max-width: 900px) {
  main {
    grid-template-columns: minmax(0, 1fr);
  }
}
.column {
  display: flex;
  flex-direction: column;
  gap: 16px;
}
section {
  padding: 16px;
  overflow-x: auto;
  border: 1px solid var(--line);
  border-radius: 12px;
  background: var(--card);
}

table {
  width: 100%;
  border-collapse: collapse;
}
th,
td {
  padding: 8px 12px 8px 0;
  text-align: start;
  white-space: nowrap;
}
td {
  border-top: 1px solid var(--line);
}
td a {
  display: block;
}

details {
  padding: 10px 0;
  border-top: 1px solid var(--line);
}
summary {
  cursor: pointer;
}
summary > * {
  margin-inline-end: 6px;
}
.message {
  display: grid;
  justify-items: start;
  gap: 2px;
  margin: 10px 48px 0 0;
  padding: 10px 12px;
  border-radius: 10px;
  background: var(--inset);
}
.message.out {
  margin: 10px 0 0 48px;
  background: var(--tint);
}

label {
  display: grid;
  gap: 2px;
}
input,
select,
textarea,
button {
  min-width: 0;
  min-height: 36px;
  padding: 6px 10px;
  border: 1px solid var(--outline);
  border-radius: 8px;
  background: var(--card);
  color: inherit;
  font: inherit;
}
button {
  padding-inline: 14px;
  cursor: pointer;
}
button:disabled {
  opacity: 0.6;
}
:is(section, details) > form {
  margin-top: 10px;
}
form.stacked {
  display: grid;
  gap: 10px;
}
form.stacked button {
  justify-self: start;
  border-color: var(--accent);
  background: var(--accent);
  color: var(--card);
  font-weight: 600;
}
form.inline {
  display: inline-flex;
  align-items: end;
  gap: 8px;
  margin-inline-end: 8px;
  vertical-align: bottom;
}
[role='alert'] {
  color: var(--danger);
  white-space: normal;
}
[role='status'] {
  position: fixed;
  bottom: 16px;
  right: 16px;
  padding: 10px 16px;
  border-radius: 8px;
  background: var(--text);
  color: var(--card);
  animation: hide 0s 4s forwards;
}
p:empty {
  display: none;
}
@keyframes hide {
  to {
    visibility: hidden;
  }
}
