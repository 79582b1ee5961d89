/* The page script sets data-connection on the body. */
body:not([data-connection]) .script-only,
body[data-connection] .no-script-only,
body:not([data-connection='live']) .connection-live,
body:not([data-connection='lost']) .connection-lost,
.location:has(#positions[hidden]),
.dispatcher-column:has(#dispatcher[hidden]) {
  display: none;
}

.connection {
  position: sticky;
  z-index: 1;
  top: 0;
}

.connection-lost {
  display: flex;
  gap: 10px;
  align-items: center;
  justify-content: center;
  padding: 10px 20px;
  font-size: 0.9375rem;
}

.freshness {
  position: relative;
  max-width: var(--page-width);
  margin: 0 auto;
  font-size: 0.9375rem;
  font-weight: 600;
}

.freshness > * {
  position: absolute;
  top: calc(var(--hero-padding) - 10px);
  right: 20px;
  display: flex;
  gap: 7px;
  align-items: center;
  min-height: 44px;
  color: #fff;
}

.connection-live::before {
  border: 4px solid;
  border-radius: 50%;
  box-shadow: 0 0 0 3px rgb(255 255 255 / 25%);
  content: '';
}

.card.location {
  gap: 0;
  padding: 0;
  overflow: hidden;
}

.position {
  padding: 14px var(--card-padding) 16px;
  border-top: 1px solid var(--divider);
}

.position-header,
.coordinates {
  display: flex;
  gap: 4px 8px;
  align-items: center;
  justify-content: space-between;
}

.position-header {
  flex-wrap: wrap;
}

.position-header h2 {
  font-size: inherit;
}

.coordinates {
  min-height: 3rem;
  margin-right: -6px;
  font-size: clamp(1.125rem, 6vw, 1.5rem);
  font-weight: 600;
  letter-spacing: -0.01em;
}

.prompts {
  padding: 14px;
  border-radius: 12px;
  background: var(--surface-muted);
  font-size: 1rem;
}

.prompts li {
  margin: 6px 0 0 1.125em;
  list-style: disc;
}

#photo img {
  display: block;
  width: 100%;
  max-height: 28rem;
  border-radius: 10px;
  background: var(--surface-muted);
  object-fit: contain;
}

#generated-at {
  grid-column: 1 / -1;
  margin: 4px 0 -16px;
  font-size: 0.875rem;
  font-weight: 600;
  text-align: center;
}

@media screen and (min-width: 960px) {
  body:has(.plot) {
    --page-width: 68rem;
  }

  .page:has(.plot) {
    display: grid;
    grid-template: auto 1fr / 1fr 1fr;
    align-items: start;
  }

  .dispatcher-column {
    grid-row: span 2;
  }
}
