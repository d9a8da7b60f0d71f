.stack {
  display: flex;
  flex-direction: column;
  gap: 16px;
  min-width: 0;
}
.heading {
  display: grid;
  gap: 4px;
  min-width: 0;
}
.actions {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
}
.card {
  padding: 16px;
  border: 1px solid var(--border);
  border-radius: var(--card-radius);
  background: var(--surface);
}
.row {
  display: flex;
  align-items: center;
  gap: 12px;
}
.row > .icon {
  margin-inline: -6px -4px;
  color: var(--text-tertiary);
}
.rows > .row + .row {
  margin-top: 12px;
  padding-top: 12px;
  border-top: 1px solid var(--border);
}
.row-text {
  display: grid;
  flex: 1;
  grid-template-columns: minmax(0, 1fr);
  min-width: 0;
}
.row-text > span {
  color: var(--text-secondary);
  font-size: 0.8125rem;
}
.inline-form {
  display: grid;
  gap: 12px;
}
.brand {
  display: flex;
  align-items: center;
  gap: 10px;
  min-height: 44px;
  font: 700 1.3125rem var(--display-font);
  letter-spacing: -0.02em;
}

.entry-header {
  position: relative;
  display: flex;
  flex-direction: column;
  justify-content: space-between;
  gap: 20px;
  overflow: hidden;
  padding: max(20px, env(safe-area-inset-top)) 24px 48px;
  background: var(--gradient);
  color: var(--on-primary);
}
.entry-header .brand img {
  border-radius: 9px;
  box-shadow: 0 0 0 1px var(--on-primary-fill);
}
.entry-window {
  position: absolute;
  right: -56px;
  bottom: -56px;
  width: 250px;
  opacity: 0.2;
}
.entry-tagline {
  position: relative;
  font: 700 1.5rem/1.15 var(--display-font);
  letter-spacing: -0.02em;
}
.entry-panel {
  position: relative;
  display: grid;
  margin-top: -24px;
  padding: 28px 24px 40px;
  border-radius: var(--sheet-radius) var(--sheet-radius) 0 0;
  background: var(--background);
}
.entry-panel > .stack {
  width: 100%;
  max-width: 400px;
  margin: auto;
}
.entry-panel .heading {
  gap: 8px;
  margin-bottom: 4px;
}

.sidebar {
  display: flex;
  align-items: center;
  justify-content: space-between;
  padding: max(8px, env(safe-area-inset-top)) 16px 0;
}
.account-link {
  display: flex;
  align-items: center;
  gap: 10px;
  padding: 2px;
}
.tabs a {
  display: flex;
  align-items: center;
  color: var(--text-tertiary);
  font-weight: 600;
}
.tabs a[aria-current='page'] {
  color: var(--accent);
}
.page {
  width: 100%;
  max-width: 920px;
  margin: 0 auto;
  padding: 16px 16px calc(88px + env(safe-area-inset-bottom));
}
.page-header {
  display: flex;
  align-items: flex-end;
  justify-content: space-between;
  gap: 12px;
}
.back-link {
  display: flex;
  align-items: center;
  justify-self: start;
  min-height: 44px;
  margin: -11px 0 -11px -6px;
  color: var(--accent);
  font-weight: 600;
}

@media (max-width: 359px) {
  .rows :is(.avatar, .icon-tile) {
    display: none;
  }
}

@media (max-width: 599px) {
  .actions > * {
    flex: auto;
  }
  .actions > form > .button {
    width: 100%;
  }
}

@media (max-width: 859px) {
  html {
    scroll-padding-bottom: 96px;
  }
  .account-link .row-text {
    display: none;
  }
  .tabs {
    position: fixed;
    inset: auto 0 0;
    z-index: 1;
    display: flex;
    padding: 8px 4px max(6px, env(safe-area-inset-bottom));
    border-top: 1px solid var(--border);
    background: var(--surface);
  }
  .tabs a {
    flex: auto;
    flex-direction: column;
    gap: 2px;
    font-size: min(11px, 3.1vw);
    white-space: nowrap;
  }
  .tabs .icon {
    width: 52px;
    height: 30px;
    padding: 4px;
    border-radius: 15px;
  }
  .tabs [aria-current='page'] .icon {
    background: var(--accent-tint);
  }
}

@media (min-width: 600px) {
  .card {
    padding: 24px;
  }
  .inline-form {
    grid-template-columns: 1fr auto;
    align-items: start;
  }
  /* Aligns the button with the control below the label. */
  .inline-form .button {
    margin-top: calc(0.8125rem * 1.45 + 6px);
  }
}

@media (min-width: 860px) {
  h1 {
    font-size: 2rem;
  }
  .entry {
    display: grid;
    grid-template-columns: 5fr 6fr;
    min-height: 100vh;
  }
  .entry-header {
    margin: 16px 0 16px 16px;
    padding: 32px 40px 40px;
    border-radius: var(--sheet-radius);
  }
  .entry-window {
    position: static;
    align-self: center;
    width: min(100%, 48vh);
    opacity: 1;
    filter: drop-shadow(0 0 64px rgb(240 171 252 / 55%));
  }
  .entry-tagline {
    font-size: 2.5rem;
    line-height: 1.05;
  }
  .entry-panel {
    margin: 0;
  }
  .shell {
    display: grid;
    grid-template-columns: 248px minmax(0, 1fr);
    min-height: 100vh;
  }
  .sidebar {
    position: sticky;
    top: 0;
    flex-direction: column;
    align-items: stretch;
    gap: 24px;
    height: 100vh;
    padding: 28px 16px 20px;
    border-right: 1px solid var(--border);
    background: var(--surface);
  }
  .sidebar .brand,
  .account-link {
    padding-inline: 8px;
  }
  .tabs {
    display: grid;
    flex: 1;
    align-content: start;
    gap: 4px;
  }
  .tabs a {
    gap: 12px;
    min-height: 44px;
    padding: 0 14px;
    border-radius: var(--control-radius);
  }
  .tabs a:hover {
    background: var(--control-fill);
  }
  .tabs a[aria-current='page'] {
    background: var(--accent-tint);
  }
  .page {
    padding: 40px 32px;
  }
  .page-header {
    margin-bottom: 8px;
  }
}
