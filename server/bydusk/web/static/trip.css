.line {
  display: block;
  text-align: left;
}

.badge {
  padding: 3px 10px;
  border-radius: 999px;
  font-size: 0.875rem;
  font-weight: 600;
}

.steps {
  display: grid;
  gap: 10px;
  margin-bottom: 2px;
  counter-reset: step;
}

.steps li {
  display: flex;
  gap: 10px;
  align-items: baseline;
}

.steps li::before {
  flex: none;
  width: 1.75rem;
  border-radius: 50%;
  background: var(--primary-fill);
  color: var(--primary-text);
  content: counter(step);
  counter-increment: step;
  font-size: 0.9375rem;
  font-weight: 600;
  line-height: 1.75rem;
  text-align: center;
}

.fact {
  position: relative;
  padding: 10px 0;
  border-top: 1px solid var(--divider);
}

.fact:last-child {
  padding-bottom: 0;
}

.fact dt {
  color: var(--text-secondary);
  font-size: 0.9375rem;
}

.fact dd {
  font-weight: 500;
}

.fact-copyable {
  padding-right: 3rem;
}

.fact-copyable .icon-button {
  position: absolute;
  top: calc(50% - 1.5rem);
  right: -6px;
}

.timeline li {
  --marker-color: var(--border);

  position: relative;
  padding: 0 0 16px 26px;
}

.timeline li:last-child {
  padding-bottom: 0;
}

.timeline li::before {
  position: absolute;
  top: 6px;
  left: 1px;
  border: 6px solid var(--marker-color);
  border-radius: 50%;
  content: '';
}

.timeline li:not(:last-child)::after {
  position: absolute;
  top: 22px;
  bottom: -2px;
  left: 6px;
  border-left: 2px solid var(--divider);
  content: '';
}

.timeline :is(.event-overdue_sent, .event-help_called, .event-reopened) {
  --marker-color: var(--danger-text);
}

.timeline :is(.event-reached, .event-back) {
  --marker-color: var(--success-text);
}

.timeline blockquote {
  margin-top: 6px;
}

blockquote {
  padding: 10px 12px;
  border-radius: 10px;
  background: var(--surface-muted);
  font-size: 1rem;
}

.sender-address {
  color: var(--text);
  -webkit-user-select: all;
  user-select: all;
}

.sample {
  overflow: hidden;
  border: 1px dashed var(--border);
  border-radius: 12px;
  font-size: 0.9375rem;
}

.sample > * {
  padding: 14px;
}

.sample figcaption {
  display: grid;
  gap: 4px;
  justify-items: start;
}

.sample figcaption strong {
  color: var(--text);
}

.sample-headline {
  background: var(--danger);
  color: #fff;
  font-size: 1.25rem;
  font-weight: 700;
}
