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
.card.empty-state {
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
.field > :focus-visible {
  outline-offset: -1px;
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
  color: var(--secondary-text);
  font-size: 34px;
  font-weight: 700;
}
.count.waiting {
  color: var(--primary-text);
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
a.item {
  position: relative;
  padding-inline-end: 44px;
}
a.item::after {
  position: absolute;
  top: calc(50% - 4px);
  right: 20px;
  width: 8px;
  height: 8px;
  border: solid var(--secondary-text);
  border-width: 2px 2px 0 0;
  rotate: 45deg;
  content: '';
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
  max-width: 60%;
  color: var(--secondary-text);
}
.facts dd {
  font-weight: 600;
  font-variant-numeric: tabular-nums;
  text-align: end;
}
.facts.calculation > :last-child {
  margin-top: 6px;
  padding-top: 12px;
  border-top: 1px solid var(--border);
  font-size: 18px;
}
.previews {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(240px, 1fr));
  gap: 12px;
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
