<!doctype html>
<html lang="%LANG_ISO_CODE%">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <meta name="color-scheme" content="light dark" />
    <meta name="theme-color" content="#0B5C8A" media="(prefers-color-scheme: light)" />
    <meta name="theme-color" content="#0F3850" media="(prefers-color-scheme: dark)" />
    <title>%WEB_TITLE%</title>
    <link rel="manifest" href="/manifest.webmanifest" />
    <!-- page start -->
    <style>
      /* The app's page colours, so that nothing flashes while its script loads. */
      html {
        background: #f6f9fa;
      }
      @media (prefers-color-scheme: dark) {
        html {
          background: #0d1519;
        }
      }
      /* React Native lays out from a full-height root, and scrolls inside it. */
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        margin: 0;
        overflow: hidden;
      }
      #root {
        display: flex;
        flex: 1;
      }
    </style>
  </head>
  <body>
    <noscript>Turn on JavaScript to use Water Station Ledger.</noscript>
    <div id="root"></div>
  </body>
</html>
