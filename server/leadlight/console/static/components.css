.icon {
  flex: none;
  width: 20px;
  height: 20px;
  fill: currentcolor;
}
.icon-tile,
.avatar,
.badge,
.notice {
  background: var(--tone-tint);
  color: var(--tone);
}
.icon-tile,
.avatar {
  display: grid;
  flex: none;
  place-items: center;
  width: 40px;
  height: 40px;
  border-radius: var(--control-radius);
}
.avatar {
  border-radius: 50%;
  font-size: 0.875rem;
  font-weight: 600;
}
.badge {
  flex: none;
  padding: 3px 10px;
  border-radius: 99px;
  font-size: 0.75rem;
  font-weight: 600;
}
.notice {
  display: flex;
  gap: 10px;
  padding: 12px 14px;
  border-radius: var(--control-radius);
  font-size: 0.875rem;
  font-weight: 600;
}
.illustration {
  display: grid;
  place-items: center;
  width: 64px;
  height: 64px;
  margin: 8px;
  border-radius: 22px;
  background: var(--gradient);
  box-shadow: 0 0 0 8px var(--accent-tint);
  color: var(--on-primary);
}
.illustration .icon {
  width: 32px;
  height: 32px;
}

.button,
.text-button,
.icon-button {
  display: inline-flex;
  flex: none;
  align-items: center;
  justify-content: center;
  gap: 6px;
  min-height: 44px;
  border-radius: var(--control-radius);
  font-weight: 600;
  text-align: center;
  transition: opacity 160ms;
}
:is(.button, .text-button, .icon-button, a.row, a.story-link):hover {
  opacity: 0.88;
}
:is(.button, .text-button, .icon-button, a.row, a.story-link):active,
[aria-busy='true'] .button {
  opacity: 0.6;
}
.button {
  min-height: 48px;
  padding: 0 20px;
}
.button.compact {
  min-height: 44px;
  padding: 0 14px;
  font-size: 0.875rem;
}
.button.wide {
  width: 100%;
}
.button.primary {
  background: var(--primary);
  color: var(--on-primary);
}
.button.secondary {
  background: var(--control-fill);
  color: var(--text-primary);
}
.button.tinted {
  background: var(--accent-tint);
  color: var(--accent);
}
.button.danger {
  background: var(--danger-fill);
  color: var(--on-primary);
}
.button.inverse {
  background: var(--on-primary);
  color: var(--primary);
}
.button.quiet,
.text-button,
.icon-button[aria-pressed='true'] {
  color: var(--accent);
}
.button.quiet-danger {
  color: var(--danger);
}
.row > .quiet-danger,
.row .quiet {
  padding: 0 4px;
}
.text-button {
  padding: 0 14px;
  font-size: 0.875rem;
}
.icon-button {
  width: 44px;
  color: var(--text-tertiary);
}

.field {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 6px;
}
.field label {
  color: var(--text-secondary);
  font-size: 0.8125rem;
  font-weight: 600;
}
.field-error {
  color: var(--danger);
  font-size: 0.8125rem;
  font-weight: 600;
}
.control {
  position: relative;
  display: flex;
  align-items: center;
  border: 1px solid var(--border-strong);
  border-radius: var(--control-radius);
  background: var(--surface);
}
.control:focus-within {
  border-color: var(--accent);
  box-shadow: 0 0 0 1px var(--accent);
}
.control:has([aria-invalid]) {
  border-color: var(--danger);
  box-shadow: 0 0 0 1px var(--danger);
}
.control:has([readonly], :disabled) {
  border-color: transparent;
  background: var(--control-fill);
}
/* iOS zooms in on a focused control whose text is smaller than 16px. */
.control :is(input, select, textarea) {
  flex: 1;
  width: 100%;
  min-width: 0;
  min-height: 46px;
  padding: 11px 14px;
  border: 0;
  border-radius: inherit;
  outline: 0;
  background: none;
  color: inherit;
  font: 1rem/1.45 var(--text-font);
  appearance: none;
}
.control ::placeholder {
  color: var(--text-tertiary);
}
.control textarea {
  min-height: 70px;
  resize: vertical;
  field-sizing: content;
}
.control select {
  padding-right: 40px;
}
.control option {
  background: var(--surface);
}
.control > .icon {
  position: absolute;
  right: 12px;
  color: var(--text-tertiary);
  pointer-events: none;
}
.control input.code {
  padding-right: 0;
  font:
    0.875rem ui-monospace,
    monospace;
  text-overflow: ellipsis;
}

.segments {
  display: grid;
  grid-auto-columns: 1fr;
  grid-auto-flow: column;
  max-width: 400px;
  border-radius: 14px;
  background: var(--control-fill);
}
.chips {
  display: flex;
  gap: 8px;
}
.segments a,
.chips a {
  display: grid;
  place-items: center;
  min-height: 44px;
  color: var(--text-secondary);
  font-size: 0.875rem;
  font-weight: 600;
}
.segments a {
  border: 3px solid transparent;
  border-radius: 14px;
}
.segments [aria-current='page'] {
  background: var(--surface-raised) padding-box;
  color: var(--text-primary);
}
.chips a {
  padding: 0 16px;
  border-block: 4px solid transparent;
  border-radius: 18px / 22px;
  background: var(--control-fill) padding-box;
}
.chips [aria-current='page'] {
  background-color: var(--primary);
  color: var(--on-primary);
}

dialog {
  width: 100%;
  max-width: 420px;
  margin: auto;
  padding: 24px;
  border: 1px solid var(--border);
  border-radius: var(--sheet-radius);
  background: var(--surface);
  color: inherit;
}
dialog::backdrop {
  background: rgb(15 12 23 / 55%);
}
.dialog-title {
  font: 700 1.3125rem/1.2 var(--display-font);
}
.dialog-actions {
  display: grid;
  gap: 8px;
}

@media (max-width: 480px) {
  dialog {
    max-width: none;
    margin-bottom: 0;
    padding-bottom: max(24px, env(safe-area-inset-bottom));
    border-width: 1px 0 0;
    border-radius: var(--sheet-radius) var(--sheet-radius) 0 0;
  }
}
