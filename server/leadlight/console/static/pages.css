.hero {
  padding: clamp(20px, 3vw, 32px);
  border-radius: var(--card-radius);
  background: var(--gradient);
  color: var(--on-primary-secondary);
}
.hero .heading h2 {
  color: var(--on-primary);
  font: 700 1.5rem/1.2 var(--display-font);
}
.hero .button {
  align-self: flex-start;
  padding-right: 12px;
}
.hero .figure dt {
  color: inherit;
}
.hero .figure dd {
  color: var(--on-primary);
  font-size: clamp(1.375rem, 7vw, 2.25rem);
}
.progress {
  display: flex;
  gap: 6px;
  max-width: 200px;
}
.progress span {
  flex: 1;
  height: 6px;
  border-radius: 3px;
  background: var(--on-primary-fill);
}
.progress .done {
  background: var(--on-primary);
}

.figures {
  display: grid;
  grid-template-columns: repeat(3, 1fr);
  gap: 12px;
}
.figure {
  display: flex;
  flex-direction: column-reverse;
  justify-content: flex-end;
}
.figure dt {
  color: var(--text-secondary);
  font-size: 0.8125rem;
}
.figure dd {
  color: var(--tone, inherit);
  font: 700 1.3125rem/1.25 var(--display-font);
}
.automation-figures {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(100%, 280px), 1fr));
  gap: 8px;
}
.automation-figures .figures {
  gap: 4px;
  padding: 12px 14px;
  border-radius: var(--control-radius);
  background: var(--background);
}

.facts {
  font-size: 0.875rem;
}
.facts div {
  display: flex;
  justify-content: space-between;
  gap: 16px;
  padding: 10px 0;
  border-top: 1px solid var(--border);
}
.facts div:last-child {
  padding-bottom: 0;
}
.facts dt {
  flex: none;
  color: var(--text-secondary);
}
.facts dd {
  font-weight: 600;
  text-align: right;
}
.facts dd::first-letter {
  text-transform: uppercase;
}

.event-format :is(code, pre) {
  font-family: ui-monospace, Menlo, Consolas, monospace;
  font-size: 0.8125rem;
}
.event-format p code {
  white-space: nowrap;
}
.event-format pre {
  margin: 0;
  padding: 12px 14px;
  border-radius: var(--control-radius);
  background: var(--background);
  overflow-x: auto;
  contain: inline-size;
}
.event-format dl div {
  display: flex;
  flex-wrap: wrap;
  gap: 2px 16px;
  padding: 10px 0;
  border-bottom: 1px solid var(--border);
  font-size: 0.875rem;
}
.event-format dt {
  flex: 0 0 9rem;
  font-weight: 600;
}
.event-format dd {
  flex: 1 1 14rem;
  color: var(--text-secondary);
}

.card.empty-state {
  display: grid;
  justify-items: center;
  gap: 12px;
  padding-block: 40px;
  text-align: center;
}
.empty-state h2 {
  font: 700 1.3125rem/1.2 var(--display-font);
}
.empty-state p {
  max-width: 380px;
}

.automation-editor {
  display: grid;
  align-items: start;
  gap: 16px;
}
.transcript {
  display: flex;
  flex-direction: column;
  gap: 10px;
}
.transcript-event {
  display: flex;
  justify-content: center;
  gap: 6px;
  margin: 4px 0;
  color: var(--text-tertiary);
  font-size: 0.75rem;
}
.transcript .icon {
  width: 15px;
  height: 17px;
}
.bubble {
  align-self: flex-start;
  max-width: 86%;
  padding: 9px 14px;
  border-radius: 18px 18px 18px 6px;
  background: var(--control-fill);
}
.bubble bdi {
  white-space: pre-wrap;
}
.bubble.automated {
  align-self: flex-end;
  border-radius: 18px 18px 6px;
  background: var(--accent-tint);
}
.bubble-label {
  display: flex;
  gap: 2px;
  color: var(--accent);
  font-size: 0.75rem;
  font-weight: 600;
}
[data-mirror]:empty::before {
  content: attr(data-placeholder);
}

.frame-grid {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(clamp(130px, 17vw, 170px), 1fr));
  gap: 20px 12px;
}
.story-link {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 8px;
}
.frame {
  width: 100%;
  aspect-ratio: 9 / 16;
  border-radius: var(--card-radius);
  background: var(--control-fill);
  object-fit: cover;
}
.frame.placeholder {
  display: grid;
  place-content: center;
  justify-items: center;
  gap: 8px;
  color: var(--text-secondary);
  font-size: 0.8125rem;
}
.frame.placeholder .icon {
  width: 32px;
  height: 32px;
  color: var(--accent);
}

@media (min-width: 1080px) {
  .automation-editor {
    grid-template-columns: minmax(0, 1fr) 340px;
  }
  .preview-column {
    position: sticky;
    top: 24px;
  }
}
