<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Instagram stand-in</title>
    <style>
      body {
        max-width: 22rem;
        margin: 4rem auto;
        padding: 0 1rem;
        font: 1rem/1.5 system-ui;
      }
      input,
      button {
        box-sizing: border-box;
        width: 100%;
        margin-bottom: 0.75rem;
        padding: 0.75rem;
        font: inherit;
      }
    </style>
  </head>
  <body>
    <h1>Instagram stand-in</h1>
    <p>Leadlight asks to read your profile, comments and insights, and to send messages.</p>
    <form method="post">
      <label>Username <input name="username" value="maya.bakes" required /></label>
      <label>Account ID <input name="account_id" value="{{ account_id }}" required /></label>
      <button name="decision" value="allow">Allow</button>
      <button name="decision" value="deny">Cancel</button>
    </form>
  </body>
</html>
