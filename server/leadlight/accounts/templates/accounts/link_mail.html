{#- Mail clients need tables and inline styles. -#}
<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <title>{{ subject }}</title>
    <meta name="viewport" content="width=device-width, initial-scale=1" />
  </head>
  <body style="margin: 0; padding: 32px 16px; background: #f8f6fc; font-family: -apple-system, 'Segoe UI', Roboto, Arial, sans-serif">
    <table role="presentation" align="center" width="100%" style="max-width: 480px; table-layout: fixed; border-spacing: 0; overflow-wrap: break-word">
      <tr>
        <td style="padding: 0 4px 16px; font-size: 20px; font-weight: 700; letter-spacing: -0.4px; color: #6d28d9">Leadlight</td>
      </tr>
      <tr>
        <td style="padding: 32px 28px; border: 1px solid #ece7f4; border-radius: 18px; background: #ffffff">
          <h1 style="margin: 0 0 12px; font-size: 24px; line-height: 1.2; letter-spacing: -0.4px; color: #15111f">{{ subject }}</h1>
          <p style="margin: 0 0 24px; font-size: 16px; line-height: 1.5; color: #565068">{{ body }}</p>
          <a href="{{ link }}" style="display: block; padding: 15px; border-radius: 12px; background: #6d28d9; font-size: 16px; font-weight: 700; color: #ffffff; text-align: center; text-decoration: none">{{ action }}</a>
          <p style="margin: 24px 0 0; font-size: 13px; line-height: 1.5; color: #6f6984">Or paste this address into your browser:<br /><a href="{{ link }}" style="color: #6d28d9; word-break: break-all">{{ link }}</a></p>
        </td>
      </tr>
      <tr>
        <td style="padding: 16px 4px 0; font-size: 13px; line-height: 1.5; color: #6f6984">{{ footnote }}</td>
      </tr>
    </table>
  </body>
</html>
