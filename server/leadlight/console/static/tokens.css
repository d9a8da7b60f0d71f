/* The app's tokens (src/design-system/tokens) and fonts. */

@font-face {
  font-family: 'Plus Jakarta Sans';
  font-weight: 400;
  font-display: swap;
  src: url('fonts/PlusJakartaSans-Regular.woff2');
}

@font-face {
  font-family: 'Plus Jakarta Sans';
  font-weight: 600;
  font-display: swap;
  src: url('fonts/PlusJakartaSans-SemiBold.woff2');
}

@font-face {
  font-family: 'Space Grotesk';
  font-weight: 700;
  font-display: swap;
  src: url('fonts/SpaceGrotesk-Bold.woff2');
}

:root {
  --primary: #6d28d9;
  --on-primary: #fff;
  --on-primary-secondary: #ede4ff;
  --on-primary-fill: rgb(255 255 255 / 22%);
  --gradient: linear-gradient(135deg, #7c3aed, #4c1d95);
  --danger-fill: #c2262e;
  --accent: #6d28d9;
  --accent-tint: #f0e9fd;
  --background: #f8f6fc;
  --surface: #fff;
  --surface-raised: #fff;
  --control-fill: #efebf6;
  --border: #ece7f4;
  --border-strong: #d6cfe4;
  --text-primary: #15111f;
  --text-secondary: #565068;
  --text-tertiary: #6f6984;
  --success: #15803d;
  --success-tint: #e7f7ec;
  --warning: #b45309;
  --warning-tint: #fef3dc;
  --danger: #c2262e;
  --danger-tint: #fdebec;
  --info: #0369a1;
  --info-tint: #e4f3fc;
  --pink: #be185d;
  --pink-tint: #fce9f2;
  --card-radius: 18px;
  --control-radius: 12px;
  --sheet-radius: 24px;
  --text-font: 'Plus Jakarta Sans', system-ui, sans-serif;
  --display-font: 'Space Grotesk', system-ui, sans-serif;
}

@media (prefers-color-scheme: dark) {
  :root {
    --primary: #7c3aed;
    --accent: #b79cff;
    --accent-tint: #2a1f47;
    --background: #0f0c17;
    --surface: #1a1526;
    --surface-raised: #3a3153;
    --control-fill: #241d34;
    --border: #282137;
    --border-strong: #433a5c;
    --text-primary: #f5f2fb;
    --text-secondary: #b3adc6;
    --text-tertiary: #958fab;
    --success: #4ade80;
    --success-tint: #12301f;
    --warning: #fbbf24;
    --warning-tint: #38290e;
    --danger: #fb8a8a;
    --danger-tint: #3b1a1e;
    --info: #5cc4f5;
    --info-tint: #102c3d;
    --pink: #f78fbf;
    --pink-tint: #3a1729;
  }
}

.tone-accent {
  --tone: var(--accent);
  --tone-tint: var(--accent-tint);
}
.tone-success {
  --tone: var(--success);
  --tone-tint: var(--success-tint);
}
.tone-warning {
  --tone: var(--warning);
  --tone-tint: var(--warning-tint);
}
.tone-danger {
  --tone: var(--danger);
  --tone-tint: var(--danger-tint);
}
.tone-info {
  --tone: var(--info);
  --tone-tint: var(--info-tint);
}
.tone-pink {
  --tone: var(--pink);
  --tone-tint: var(--pink-tint);
}
.tone-neutral {
  --tone: var(--text-secondary);
  --tone-tint: var(--control-fill);
}

* {
  box-sizing: border-box;
  margin: 0;
}
[hidden] {
  display: none !important;
}
:focus-visible {
  outline: 2px solid var(--accent);
  outline-offset: 2px;
}
body {
  background: var(--background);
  color: var(--text-primary);
  font: 0.9375rem/1.45 var(--text-font);
  overflow-wrap: anywhere;
  -webkit-font-smoothing: antialiased;
  -webkit-tap-highlight-color: transparent;
}
h1 {
  font: 700 1.75rem/1.15 var(--display-font);
  letter-spacing: -0.02em;
}
h2 {
  font-size: 1rem;
  font-weight: 600;
}
strong {
  color: var(--text-primary);
  font-weight: 600;
}
a {
  color: inherit;
  text-decoration: none;
}
ul,
fieldset {
  min-width: 0;
  padding: 0;
  border: 0;
  list-style: none;
}
button {
  padding: 0;
  border: 0;
  background: none;
  font: inherit;
  cursor: pointer;
}
.secondary-text {
  color: var(--text-secondary);
}
.caption {
  color: var(--text-tertiary);
  font-size: 0.8125rem;
}
.centered {
  text-align: center;
}
.single-line {
  overflow: hidden;
  text-overflow: ellipsis;
  white-space: nowrap;
}
