:root {
  --background: #f7f8fa;
  --surface: #fff;
  --surface-muted: #f4f6f8;
  --divider: #eceff3;
  --border: #64748b;
  --text: #0f172a;
  --text-secondary: #475569;
  --primary: #2563eb;
  --primary-text: #1d4ed8;
  --primary-fill: #eff6ff;
  --success: #15803d;
  --success-text: #166534;
  --success-fill: #dcfce7;
  --warning: #b45309;
  --warning-text: #92400e;
  --warning-fill: #fef3c7;
  --danger: #b91c1c;
  --danger-text: #b91c1c;
  --danger-fill: #fee2e2;
  --neutral: #334155;
  --accent: #fbbf24;
  --sky: linear-gradient(#1e3a8a, #2563eb calc(100% - 130px), #6ea3f7 calc(100% - 60px));
  --plot-background: #e6efdf;
  --plot-grid: #d0dfc4;
  --plot-track: #2563eb;
  --shadow: 0 2px 12px rgb(15 23 42 / 4%), 0 6px 16px rgb(15 23 42 / 6%);
  --page-width: 36rem;
  --hero-padding: 20px;
  --card-padding: 16px;
  --card-gap: 12px;
}

@media screen and (min-width: 600px) {
  :root {
    --hero-padding: 36px;
    --card-padding: 24px;
    --card-gap: 20px;
  }
}

@media screen and (prefers-color-scheme: dark) {
  :root {
    --background: #020617;
    --surface: #0f172a;
    --surface-muted: #1e293b;
    --divider: #1e293b;
    --text: #f1f5f9;
    --text-secondary: #a8b5c7;
    --primary-text: #93c5fd;
    --primary-fill: #172554;
    --success: #166534;
    --success-text: #86efac;
    --success-fill: #0b3320;
    --warning: #92400e;
    --warning-text: #fcd34d;
    --warning-fill: #3b2506;
    --danger: #991b1b;
    --danger-text: #fca5a5;
    --danger-fill: #451014;
    --neutral: #1e293b;
    --sky: linear-gradient(#0b1437, #1e3a8a calc(100% - 130px), #3b72e8 calc(100% - 60px));
    --plot-background: #14232a;
    --plot-grid: #21363f;
    --plot-track: #60a5fa;
    --shadow: 0 0 0 1px var(--divider);
  }
}
