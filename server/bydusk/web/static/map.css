.map {
  position: relative;
}

/* The plot remains visible below the image if Google's map does not load. */
.map img {
  position: absolute;
  top: 0;
  max-width: 100%;
}

.plot {
  display: block;
  width: 100%;
  background: var(--plot-background);
  fill: none;
  stroke-linecap: round;
  stroke-linejoin: round;
}

.plot pattern {
  stroke: var(--plot-grid);
  stroke-width: 1.5;
}

.plot text {
  fill: var(--text);
  font-size: 13px;
  font-weight: 600;
}

.plot-guide {
  stroke: var(--text);
  stroke-width: 1.5;
}

.plot-track {
  stroke: var(--plot-track);
  stroke-width: 3.5;
}

.plot-accuracy {
  fill: var(--plot-track);
  opacity: 0.18;
}

.plot-start,
.plot-last {
  stroke: #fff;
  stroke-width: 2.5;
}

.plot-start circle {
  fill: #0f172a;
}

.plot-last {
  fill: var(--primary);
}

.plot-last-precise {
  fill: #fff;
  stroke: var(--primary);
  stroke-width: 3;
}

.map-legend {
  display: flex;
  flex-wrap: wrap;
  gap: 0 16px;
  padding: 8px var(--card-padding);
  color: var(--text-secondary);
  font-size: 0.875rem;
}

.map-legend li::before {
  display: inline-block;
  width: 10px;
  height: 10px;
  margin-right: 6px;
  border-radius: 50%;
  content: '';
}

.legend-start::before {
  background: #0f172a;
  box-shadow: 0 0 0 1px #fff;
}

.legend-last::before {
  background: var(--primary);
  box-shadow: 0 0 0 1px #fff;
}

.legend-last-precise::before {
  background: #fff;
  box-shadow: inset 0 0 0 2px var(--primary);
}
