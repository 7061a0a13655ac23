.chart {
  --water: #dce8f1;
  --land: #f8f7f3;
  --coast: #c9d6e0;
  display: block;
  width: 100%;
  background: var(--water);
}

@media (prefers-color-scheme: dark) {
  .chart {
    --water: #101923;
    --land: #27303c;
    --coast: #343f4d;
  }
}

.chart .land {
  fill: var(--land);
  stroke: var(--coast);
  stroke-width: 0.6;
}

.chart polyline {
  fill: none;
  stroke: var(--primary-text);
  stroke-width: 3;
  stroke-linecap: round;
  stroke-linejoin: round;
}

.chart .remaining {
  stroke-width: 2.4;
  stroke-dasharray: 1.5 6;
}

.chart text {
  fill: var(--text);
  stroke: var(--land);
  stroke-width: 3;
  stroke-linejoin: round;
  paint-order: stroke;
  text-anchor: middle;
  dominant-baseline: central;
  font-size: 15px;
  font-weight: 600;
}

.chart .marker {
  stroke: #fff;
  stroke-width: 2;
  stroke-linejoin: round;
}

.chart .origin {
  fill: #15803d;
}

.chart .destination,
.chart .vessel {
  fill: var(--primary-text);
}

.chart .stale {
  fill: var(--warning);
}

progress {
  width: 100%;
  height: 6px;
  overflow: hidden;
  border: 0;
  border-radius: 3px;
  background: var(--border);
  appearance: none;
}

progress::-webkit-progress-bar {
  background: var(--border);
}

progress::-webkit-progress-value {
  border-radius: 3px;
  background: var(--primary-text);
}

progress::-moz-progress-bar {
  background: var(--primary-text);
}
