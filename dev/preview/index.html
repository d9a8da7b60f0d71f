<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <title>Leadlight</title>
    <link rel="icon" href="data:," />
    <style>
      html {
        height: 100%;
        overflow: hidden;
        background: #15111f;
      }

      body {
        height: 100%;
        margin: 0;
        overflow: clip;
        background: #fff;
        -webkit-tap-highlight-color: transparent;
      }

      #root {
        display: flex;
        flex-direction: column;
        height: 100%;
      }

      * {
        scrollbar-width: none;
      }

      /* A browser scrolls a clipped view to reveal a focused input, which displaces a sheet. */
      [style*='overflow: hidden'] {
        overflow: clip !important;
      }

      input,
      textarea {
        outline: none;
      }

      @media (min-width: 600px) {
        html {
          display: flex;
        }

        body {
          /* Layout containment keeps fixed-position modals inside the frame. */
          contain: layout paint;
          width: 390px;
          max-height: 844px;
          margin: auto;
          border-radius: 24px;
        }
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
    <script type="module" src="./main.js"></script>
  </body>
</html>
