button,
textarea {
  border: 0;
  background: none;
  color: inherit;
  font: inherit;
}

button {
  cursor: pointer;
}

:focus-visible {
  outline: 3px solid var(--primary-text);
  outline-offset: 2px;
}

.button {
  display: flex;
  gap: 8px;
  align-items: center;
  justify-content: center;
  width: 100%;
  min-height: 56px;
  padding: 8px 10px;
  border-radius: 14px;
  font-weight: 600;
  line-height: 1.2;
  text-align: center;
  text-decoration: none;
}

.button:hover {
  filter: brightness(0.96);
}

.button:active,
.icon-button:active {
  transform: scale(0.97);
}

.button-primary {
  background: var(--primary);
  box-shadow: 0 6px 16px rgb(37 99 235 / 22%);
  color: #fff;
}

.button-danger {
  background: var(--danger);
  color: #fff;
}

.button-ghost {
  min-height: 48px;
  color: var(--text-secondary);
}

.button:disabled {
  background: var(--surface-muted);
  box-shadow: none;
  color: var(--text-secondary);
  cursor: default;
}

.button-row {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
}

.button-row .button {
  flex: 1 1 0;
  min-width: max-content;
}

.button-grid {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(max(6rem, 30%), 1fr));
  gap: 8px;
  font-size: 1rem;
}

.button-grid .button {
  padding: 8px 2px;
}

.text-link {
  display: inline-flex;
  gap: 6px;
  align-items: center;
  min-height: 44px;
  color: var(--primary-text);
  font-weight: 600;
  text-underline-offset: 3px;
}

.icon-button {
  display: grid;
  flex: none;
  place-content: center;
  justify-items: center;
  width: 3rem;
  height: 3rem;
  border-radius: 12px;
  color: var(--primary-text);
  font-size: 0.75rem;
  font-weight: 600;
  letter-spacing: 0;
}

.icon-button:hover {
  background: var(--primary-fill);
}

.field {
  display: grid;
  gap: 6px;
}

.field label {
  font-size: 1rem;
  font-weight: 600;
}

.field textarea {
  padding: 12px;
  border: 1px solid var(--border);
  border-radius: 12px;
  background: var(--surface-muted);
  resize: vertical;
}

.field textarea:focus-visible {
  outline-offset: -1px;
  outline-width: 2px;
}

/* The dialog is its own backdrop, because ::backdrop does not render without JavaScript. */
dialog {
  position: fixed;
  z-index: 2;
  top: 0;
  display: none;
  width: 100%;
  max-width: none;
  height: 100%;
  max-height: none;
  overflow-y: auto;
  border: 0;
  background: rgb(2 6 23 / 55%);
  color: inherit;
  overscroll-behavior: contain;
}

dialog[open] {
  display: flex;
}

.sheet {
  width: 100%;
  max-width: 30rem;
  margin: auto auto 0;
  padding: 24px 20px 16px;
  border-radius: 20px 20px 0 0;
}

.sheet h2 {
  outline: 0;
  font-size: 1.375rem;
}

@media (min-width: 600px) {
  .sheet {
    margin: auto;
    padding: 28px 28px 16px;
    border-radius: 20px;
  }
}

@media (prefers-reduced-motion: no-preference) {
  .button,
  .icon-button {
    transition: transform 200ms;
  }
}
