.download {
  padding: 13px 24px;
  border-radius: 999px;
  background: var(--primary);
  color: #fff;
  font-weight: 600;
  text-align: center;
  text-decoration: none;
}

.preview-notice {
  padding: 12px 16px;
  border-radius: 12px;
  background: var(--info-tint);
  color: var(--info);
}

.document-page {
  display: grid;
  gap: 8px;
  text-align: center;
}

/* The A4 ratio applies until the image loads, so that lazy loading can skip distant pages. */
.document-page img {
  width: 100%;
  aspect-ratio: auto 210 / 297;
  border: 1px solid var(--border);
  border-radius: 12px;
  background: var(--muted-surface);
}
