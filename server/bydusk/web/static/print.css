@page {
  margin: 10mm 12mm;
}

/* One A4 or Letter page for a rescuer: the facts on the left, the map and photo on the right. */
@media print {
  :root {
    --background: #fff;
    --surface-muted: #fff;
    --divider: #cbd5e1;
    --shadow: none;
    --page-width: none;
    --card-padding: 0px;

    font-size: 13px;
    text-rendering: geometricprecision;
  }

  :root:has([data-print-size='medium']) {
    font-size: 10.5px;
  }

  :root:has([data-print-size='small']) {
    font-size: 8.5px;
  }

  .connection,
  .freshness,
  .hero-illustration,
  .button-row,
  .icon-button,
  .text-link,
  .timeline li:nth-child(n + 5),
  dialog[open],
  #steps,
  #latest-note,
  #positions,
  #contacts,
  #plan {
    display: none;
  }

  #generated-at {
    grid-row: 4;
    margin: 0;
    text-align: left;
  }

  body {
    line-height: 1.3;
  }

  h1 {
    font-size: 1.625rem;
  }

  .hero,
  .hero-text,
  .card,
  .prompts {
    padding: 0;
    border-radius: 0;
    background: none;
    color: var(--text);
  }

  .brand,
  .hero-summary {
    max-width: none;
    margin: 4px 0;
  }

  .page {
    margin: 10px 0 0;
    padding: 0;
  }

  .page:has(.plot) {
    display: grid;
    grid-template: auto auto 1fr / 2fr 1fr;
    gap: 0 20px;
  }

  .page .stack {
    display: contents;
  }

  .page .card {
    grid-column: 2;
    gap: 6px;
    margin-bottom: 8px;
  }

  #dispatcher {
    grid-area: 1 / 1 / 4;
  }

  .fact {
    display: grid;
    grid-template-columns: 11rem 1fr;
    gap: 8px;
    padding: 0.25rem 0;
  }

  .line {
    display: inline;
  }

  .line + .line::before {
    content: '· ';
  }

  .timeline:has(li:nth-child(5))::after {
    color: var(--text-secondary);
    content: 'Earlier events are not printed.';
  }

  .timeline li {
    padding-bottom: 4px;
  }

  .timeline li::before {
    top: 2px;
  }

  .timeline li::after {
    display: none;
  }

  .timeline blockquote {
    display: -webkit-box;
    margin: 0;
    padding: 0;
    overflow: hidden;
    border-radius: 0;
    -webkit-box-orient: vertical;
    -webkit-line-clamp: 3;
  }

  #map {
    print-color-adjust: exact;
  }

  #photo img {
    max-height: 55mm;
    object-position: left;
  }

  .footer {
    max-width: none;
    padding: 4px 0 0;
    text-align: left;
  }
}
