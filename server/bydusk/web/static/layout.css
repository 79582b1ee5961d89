* {
  box-sizing: border-box;
  min-width: 0;
  margin: 0;
  padding: 0;
}

[hidden],
.icon-sprite {
  display: none !important;
}

body {
  background: var(--background);
  color: var(--text);
  font-family:
    'Google Sans',
    -apple-system,
    BlinkMacSystemFont,
    'Segoe UI',
    Roboto,
    Inter,
    sans-serif;
  font-size: 1.0625rem;
  line-height: 1.42;
  overflow-wrap: anywhere;
  text-wrap: pretty;
  -webkit-text-size-adjust: 100%;
}

h1 {
  font-size: clamp(1.625rem, 7.6vw, 2.5rem);
  letter-spacing: -0.025em;
  line-height: 1.15;
}

h2 {
  font-size: 1.1875rem;
  letter-spacing: -0.01em;
  line-height: 1.3;
}

h3 {
  font-size: inherit;
}

h2,
h3,
strong {
  font-weight: 600;
}

ol,
ul {
  list-style: none;
}

.secondary {
  color: var(--text-secondary);
  font-size: 0.9375rem;
}

.nowrap {
  white-space: nowrap;
}

.visually-hidden {
  position: absolute;
  width: 1px;
  height: 1px;
  overflow: hidden;
  clip-path: inset(50%);
}

.icon {
  flex: none;
  width: 1.25rem;
  height: 1.25rem;
  fill: none;
  stroke: currentcolor;
  stroke-linecap: round;
  stroke-linejoin: round;
  stroke-width: 2;
}

.hero {
  padding-bottom: 52px;
  color: #fff;
}

.hero-info {
  padding-bottom: 0;
  background: var(--sky) var(--primary);
}

.hero-danger {
  background: var(--danger);
}

.hero-warning {
  background: var(--warning);
}

.hero-success {
  background: var(--success);
}

.hero-neutral {
  background: var(--neutral);
}

.hero-text {
  max-width: var(--page-width);
  margin: 0 auto;
  padding: var(--hero-padding) 20px 0;
}

.hero-summary {
  max-width: 44rem;
  margin-top: 8px;
}

.hero-illustration {
  display: block;
  width: 100%;
  height: 130px;
}

.brand {
  display: flex;
  gap: 8px;
  align-items: center;
  margin-bottom: 14px;
  font-weight: 600;
}

.hero-info .brand .icon {
  color: var(--accent);
}

.page {
  position: relative;
  max-width: var(--page-width);
  margin: -32px auto 0;
  padding: 0 14px;
}

.page,
.stack,
.card {
  display: flex;
  flex-direction: column;
  gap: var(--card-gap);
}

.card {
  --card-gap: 12px;

  padding: var(--card-padding);
  border-radius: 16px;
  background: var(--surface);
  box-shadow: var(--shadow);
}

.icon-rows {
  display: grid;
  gap: 14px;
  margin: 2px 0 4px;
}

.icon-row {
  display: flex;
  gap: 12px;
}

.icon-disc {
  display: grid;
  flex: none;
  place-items: center;
  width: 2.5rem;
  height: 2.5rem;
  margin-top: 2px;
  border-radius: 50%;
}

.notice {
  display: flex;
  gap: 10px;
  padding: 12px;
  border-radius: 12px;
  font-size: 1rem;
}

.notice .icon {
  margin-top: 1px;
}

.icon-disc,
.tint-info {
  background: var(--primary-fill);
  color: var(--primary-text);
}

.tint-success {
  background: var(--success-fill);
  color: var(--success-text);
}

.tint-warning {
  background: var(--warning-fill);
  color: var(--warning-text);
}

.tint-danger {
  background: var(--danger-fill);
  color: var(--danger-text);
}

.footer {
  max-width: 36rem;
  margin: 0 auto;
  padding: 24px 20px 56px;
  color: var(--text-secondary);
  font-size: 0.875rem;
  text-align: center;
  text-wrap: balance;
}

@media screen and (min-width: 600px) {
  .page {
    padding: 0 20px;
  }
}
