:root {
  --page-width: 1040px;
}
h2 {
  font-size: 16px;
}
a {
  color: inherit;
  text-decoration: none;
}
hr {
  border: 0;
  border-top: 1px solid var(--border);
}
blockquote {
  width: 100%;
  padding: 10px 12px;
  border-radius: 12px;
  background: var(--muted-surface);
  white-space: pre-line;
}
:focus-visible {
  outline: 2px solid var(--text);
  outline-offset: 2px;
}

.stack {
  display: grid;
  gap: 16px;
}
.heading,
.event {
  display: grid;
  gap: 4px;
}
.event + .event {
  padding-top: 12px;
  border-top: 1px solid var(--border);
}
.sign-in {
  width: min(100%, 400px);
  margin: 12vh auto 0;
}
.empty-state {
  justify-items: center;
  padding-block: 72px;
}

.tabs {
  display: flex;
  flex-wrap: wrap;
  gap: 0 20px;
  width: 100%;
  border-bottom: 1px solid var(--border);
}
.tabs a {
  padding: 12px 0;
  border-bottom: 2px solid transparent;
  color: var(--secondary-text);
  font-weight: 600;
}
.tabs a:hover,
.tabs [aria-current] {
  color: var(--text);
}
.tabs [aria-current] {
  border-color: var(--primary-text);
}
.segments {
  display: flex;
  justify-self: start;
  border-radius: 999px;
  background: var(--muted-surface);
}
.segments a {
  padding: 11px 24px;
  border-radius: 999px;
  font-weight: 600;
}
.segments [aria-current] {
  background: var(--text);
  color: var(--background);
}

.button {
  min-height: 44px;
  padding: 11px 20px;
  border: 0;
  border-radius: 999px;
  background: var(--primary);
  color: #fff;
  font: inherit;
  font-weight: 600;
  text-align: center;
  white-space: nowrap;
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

.field {
  display: grid;
  gap: 6px;
  padding: 0;
  border: 0;
}
.field :is(label, legend) {
  padding: 0;
  font-size: 14px;
  font-weight: 600;
}
.field > :is(input, textarea) {
  width: 100%;
  padding: 10px 14px;
  border: 1px solid var(--secondary-text);
  border-radius: 12px;
  background: var(--background);
  color: inherit;
  font: inherit;
  font-size: 16px;
  resize: vertical;
}
.field > [aria-invalid='true'] {
  border-color: var(--error);
}
.field-error {
  color: var(--error);
  font-size: 14px;
}
.choice {
  display: flex;
  align-items: center;
  gap: 12px;
  min-height: 52px;
  cursor: pointer;
}
.choice input {
  flex: none;
  width: 20px;
  height: 20px;
  accent-color: var(--primary);
}
.choice .muted,
.item .muted {
  display: block;
  font-weight: 400;
}
.search {
  display: grid;
  grid-template-columns: 1fr auto;
  align-items: end;
  gap: 8px;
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

.tiles {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(160px, 1fr));
  gap: 12px;
}
.tile {
  align-content: start;
  gap: 4px;
}
.count {
  font-size: 34px;
  font-weight: 700;
}

.list {
  padding: 0;
  list-style: none;
}
.list > li + li {
  border-top: 1px solid var(--border);
}
.item {
  display: flex;
  flex-wrap: wrap;
  justify-content: space-between;
  gap: 8px 16px;
  padding: 14px 16px;
  outline-offset: -3px;
}
a.item:hover,
.tile:hover {
  background: var(--muted-surface);
}
.paging {
  display: flex;
  justify-content: center;
  gap: 8px;
}

.detail {
  display: grid;
  align-items: start;
  gap: 16px;
}
.facts > div {
  display: flex;
  justify-content: space-between;
  gap: 16px;
  padding: 6px 0;
}
.facts dt {
  flex: none;
  color: var(--secondary-text);
}
.facts dd {
  font-weight: 600;
  text-align: end;
}
.previews {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(240px, 1fr));
  gap: 12px;
}
.previews img {
  display: block;
  width: 100%;
  aspect-ratio: auto 210 / 297;
  border: 1px solid var(--border);
  border-radius: 8px;
}

@media (width < 560px) {
  .reviewer {
    display: none;
  }
  .item {
    flex-direction: column;
  }
}

@media (width >= 560px) {
  .item > span + span {
    margin-inline-start: auto;
    text-align: end;
  }
}

@media (width >= 860px) {
  .detail {
    grid-template-columns: 1fr 360px;
  }
  .decision {
    position: sticky;
    top: 16px;
  }
}
