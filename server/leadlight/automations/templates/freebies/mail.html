{#- Mail clients need tables and inline styles. The style block only adds the dark theme. -#}
{% set font = "-apple-system, BlinkMacSystemFont, 'Segoe UI', Roboto, Helvetica, Arial, sans-serif" -%}
<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="color-scheme" content="light dark" />
    <title>{{ freebie.title }}</title>
    <style>
      @media (prefers-color-scheme: dark) {
        .page { background: #0f0c17 !important; }
        .content { background: #1a1526 !important; }
        .text { color: #b3adc6 !important; }
        .link { color: #b79cff !important; }
      }
    </style>
  </head>
  <body class="page" style="margin: 0; background: #f8f6fc">
    <div style="display: none">Your copy from {{ freebie.creator_name }} is ready.</div>
    <table role="presentation" width="100%" cellpadding="0" cellspacing="0">
      <tr>
        <td align="center" style="padding: 32px 16px">
          <table role="presentation" width="100%" cellpadding="0" cellspacing="0" style="max-width: 520px; table-layout: fixed; font-family: {{ font }}; overflow-wrap: break-word">
            <tr>
              <td style="padding: 44px 32px 36px; border-radius: 20px 20px 0 0; color: #ffffff; background-color: #6d28d9; background-image: linear-gradient(135deg, #7c3aed, #4c1d95)">
                <p style="margin: 0 0 10px; font-size: 15px; font-weight: 600; color: #ede4ff">From <bdi>{{ freebie.creator_name }}</bdi></p>
                <h1 dir="auto" style="margin: 0; font-size: 30px; line-height: 1.15; letter-spacing: -0.5px">{{ freebie.title }}</h1>
              </td>
            </tr>
            <tr>
              <td class="content" style="padding: 32px; border-radius: 0 0 20px 20px; background: #ffffff">
                <p class="text" style="margin: 0 0 24px; font-size: 17px; line-height: 1.5; color: #565068">Thanks for asking. Your copy is ready. Keep this email, and you can open it again whenever you like.</p>
                <table role="presentation" width="100%" cellpadding="0" cellspacing="0">
                  <tr>
                    <td align="center" style="border-radius: 12px; background: #6d28d9">
                      <a href="{{ link }}" style="display: block; padding: 16px 24px; font-size: 17px; font-weight: 700; color: #ffffff; text-decoration: none">Get your copy</a>
                    </td>
                  </tr>
                </table>
                <p class="text" style="margin: 24px 0 0; font-size: 13px; line-height: 1.5; color: #6f6984">If the button doesn’t work, paste this link into your browser:<br /><a class="link" href="{{ link }}" style="color: #6d28d9; word-break: break-all">{{ link }}</a></p>
              </td>
            </tr>
            <tr>
              <td class="text" align="center" style="padding: 20px 24px 0; font-size: 12px; line-height: 1.5; color: #6f6984">You’re getting this one email because this address was sent to <bdi>{{ freebie.creator_name }}</bdi> in an Instagram DM. If that wasn’t you, ignore it.</td>
            </tr>
          </table>
        </td>
      </tr>
    </table>
  </body>
</html>
