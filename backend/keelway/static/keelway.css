@font-face {
  font-family: Inter;
  font-weight: 400;
  font-display: swap;
  src: url(fonts/inter-400.woff2);
}
@font-face {
  font-family: Inter;
  font-weight: 600;
  font-display: swap;
  src: url(fonts/inter-600.woff2);
}
@font-face {
  font-family: Inter;
  font-weight: 700;
  font-display: swap;
  src: url(fonts/inter-700.woff2);
}

:root {
  color-scheme: light dark;
  --page-width: 720px;
  --primary: #c9301c;
  --primary-text: #c9301c;
  --background: #fff;
  --card: #fff;
  --muted-surface: #f3f4f6;
  --text: #111418;
  --secondary-text: #5b6472;
  --border: #e4e7ec;
  --success: #166534;
  --success-tint: #dcfce7;
  --warning: #92400e;
  --warning-tint: #fef3c7;
  --info: #1e40af;
  --info-tint: #dbeafe;
  --error: #b91c1c;
  --error-tint: #fee2e2;
}

@media (prefers-color-scheme: dark) {
  :root {
    --primary-text: #ff6b4f;
    --background: #0c1016;
    --card: #141a22;
    --muted-surface: #1b222c;
    --text: #f3f4f6;
    --secondary-text: #a3acb9;
    --border: #2a313c;
    --success: #86efac;
    --success-tint: #12301f;
    --warning: #fcd34d;
    --warning-tint: #362a0e;
    --info: #93c5fd;
    --info-tint: #152545;
    --error: #fca5a5;
    --error-tint: #3b1618;
  }
}

* {
  box-sizing: border-box;
  margin: 0;
}

body {
  max-width: var(--page-width);
  margin: auto;
  padding: 0 16px 32px;
  background: var(--background);
  color: var(--text);
  font:
    15px/1.45 Inter,
    system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}

main {
  display: grid;
  gap: 16px;
}

h1 {
  font-size: 28px;
  line-height: 1.2;
  letter-spacing: -0.02em;
}

:focus-visible {
  outline: 2px solid var(--text);
  outline-offset: 2px;
}

.site-header,
.row {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  gap: 8px 16px;
}

.site-header {
  padding: 16px 0 24px;
}

.brand {
  display: flex;
  align-items: center;
  gap: 10px;
  font-weight: 700;
  letter-spacing: 0.12em;
}

.muted {
  color: var(--secondary-text);
  font-size: 14px;
}

.label {
  color: var(--secondary-text);
  font-size: 11px;
  font-weight: 700;
  letter-spacing: 0.08em;
  text-transform: uppercase;
}

.figure {
  font-size: 20px;
  font-weight: 700;
}

.card {
  overflow: hidden;
  border: 1px solid var(--border);
  border-radius: 16px;
  background: var(--card);
}

.card-body {
  display: grid;
  gap: 12px;
  padding: 16px;
}

.stats {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(96px, 1fr));
  gap: 8px;
}

.stats > div {
  padding: 12px;
  border-radius: 12px;
  background: var(--muted-surface);
}

.stats dd {
  font-size: 16px;
  font-weight: 600;
}

.pill {
  display: inline-flex;
  align-items: center;
  gap: 6px;
  padding: 4px 10px;
  border-radius: 999px;
  background: var(--muted-surface);
  font-size: 12px;
  font-weight: 600;
}

.pill::before {
  width: 6px;
  height: 6px;
  border-radius: 50%;
  background: currentColor;
  content: '';
}

.pill.success {
  background: var(--success-tint);
  color: var(--success);
}

.pill.warning {
  background: var(--warning-tint);
  color: var(--warning);
}

.pill.info {
  background: var(--info-tint);
  color: var(--info);
}

.pill.error {
  background: var(--error-tint);
  color: var(--error);
}

.button {
  min-height: 44px;
  padding: 11px 24px;
  border: 0;
  border-radius: 999px;
  background: var(--primary);
  color: #fff;
  font: inherit;
  font-weight: 600;
  text-align: center;
  text-decoration: none;
  overflow-wrap: normal;
  cursor: pointer;
}
.button.secondary {
  background: var(--muted-surface);
  color: var(--text);
}
.button.danger {
  background: var(--error-tint);
  color: var(--error);
}
.button:hover {
  filter: brightness(0.94);
}
.button:active {
  filter: brightness(0.86);
}

.notice {
  padding: 12px 16px;
  border-radius: 12px;
  background: var(--info-tint);
  color: var(--info);
}
.notice.success {
  background: var(--success-tint);
  color: var(--success);
}
.notice.warning {
  background: var(--warning-tint);
  color: var(--warning);
}

.empty-state {
  display: grid;
  justify-items: center;
  gap: 12px;
  padding: 14vh 16px;
  text-align: center;
  text-wrap: balance;
}

.empty-state .button {
  margin-block: 8px;
}

.icon-tile {
  box-sizing: content-box;
  width: 28px;
  height: 28px;
  margin-bottom: 4px;
  padding: 18px;
  border-radius: 20px;
  background: var(--muted-surface);
  fill: none;
  stroke: currentColor;
  stroke-width: 2;
  stroke-linecap: round;
  stroke-linejoin: round;
}

.invite-code {
  padding: 12px 20px;
  border-radius: 12px;
  background: var(--muted-surface);
  letter-spacing: 0.12em;
  user-select: all;
}

.document-page {
  display: grid;
  align-content: start;
  gap: 8px;
  text-align: center;
}

/* The A4 ratio applies until the image loads, so that lazy loading can skip distant pages. */
.document-page img {
  display: block;
  width: 100%;
  aspect-ratio: auto 210 / 297;
  border: 1px solid var(--border);
  border-radius: 12px;
  background: var(--muted-surface);
}

.document-page .failure,
.document-page.failed > a {
  display: none;
}

.document-page.failed .failure {
  display: block;
  padding: 48px 24px;
  border-radius: 12px;
  background: var(--muted-surface);
  color: var(--secondary-text);
}
