<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="color-scheme" content="light dark" />
    <meta name="robots" content="noindex" />
    <title>{{ freebie.title if freebie else "Link not found" }}</title>
    <style>
      :root {
        --background: #f8f6fc;
        --surface: #ffffff;
        --border: #ece7f4;
        --primary: #6d28d9;
        --accent: #6d28d9;
        --text: #15111f;
        --secondary-text: #565068;
      }
      @media (prefers-color-scheme: dark) {
        :root {
          --background: #0f0c17;
          --surface: #1a1526;
          --border: #282137;
          --primary: #7c3aed;
          --accent: #b79cff;
          --text: #f5f2fb;
          --secondary-text: #b3adc6;
        }
      }
      * { box-sizing: border-box; margin: 0; }
      body {
        display: grid;
        place-items: center;
        min-height: 100dvh;
        padding: 24px 16px;
        background: var(--background);
        color: var(--text);
        font: 1rem/1.5 system-ui, sans-serif;
      }
      main {
        width: 100%;
        max-width: 420px;
        overflow: hidden;
        border: 1px solid var(--border);
        border-radius: 24px;
        background: var(--surface);
        text-align: center;
        overflow-wrap: anywhere;
      }
      svg { display: block; background: linear-gradient(135deg, #8b5cf6, #4c1d95); }
      section { display: grid; gap: 10px; padding: 28px 24px; }
      h1 { font-size: 1.7rem; line-height: 1.2; letter-spacing: -0.02em; text-wrap: balance; }
      p { color: var(--secondary-text); text-wrap: balance; }
      .creator { color: var(--accent); font-weight: 600; }
      button {
        width: 100%;
        min-height: 52px;
        margin-top: 14px;
        border: 0;
        border-radius: 12px;
        background: var(--primary);
        color: #ffffff;
        font: inherit;
        font-weight: 700;
        cursor: pointer;
      }
      button:active { filter: brightness(0.88); }
      button:focus-visible { outline: 3px solid var(--accent); outline-offset: 3px; }
    </style>
  </head>
  <body>
    <main>
      {% if freebie %}
      <svg viewBox="0 0 420 220" aria-hidden="true">
        <g fill="#fff">
          <circle cx="210" cy="200" r="170" opacity=".07" />
          <circle cx="210" cy="200" r="120" opacity=".08" />
          <rect x="140" y="62" width="124" height="180" rx="12" opacity=".35" transform="rotate(-11 202 150)" />
          <rect x="152" y="46" width="132" height="200" rx="12" transform="rotate(5 218 146)" />
          <path d="M96 52q2 14 16 16q-14 2-16 16q-2-14-16-16q14-2 16-16" opacity=".85" />
          <path d="M350 122q1 9 10 10q-9 1-10 10q-1-9-10-10q9-1 10-10" opacity=".7" />
        </g>
        <path d="M324 38q2 18 20 20q-18 2-20 20q-2-18-20-20q18-2 20-20" fill="#fbbf24" />
        <g transform="rotate(5 218 146)">
          <path d="M244 46h22v44l-11-9l-11 9z" fill="#fbbf24" />
          <path d="M174 116h72M174 134h46" stroke="#6d28d9" stroke-width="10" stroke-linecap="round" />
          <path d="M173 162h90M173 178h90M173 194h60" stroke="#e4d9fb" stroke-width="7" stroke-linecap="round" />
        </g>
      </svg>
      <section>
        <p class="creator">From <bdi>{{ freebie.creator_name }}</bdi></p>
        <h1 dir="auto">{{ freebie.title }}</h1>
        <p>Your copy is ready. You can come back to this page at any time.</p>
        <form method="post"><button>Open your copy</button></form>
      </section>
      {% else %}
      <section>
        <h1>This link doesn’t work</h1>
        <p>Check that you copied the whole link from your email, or ask for a new one in a DM.</p>
      </section>
      {% endif %}
    </main>
  </body>
</html>
