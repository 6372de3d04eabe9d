<!doctype html>
<html lang="%LANG_ISO_CODE%">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="theme-color" content="#07111F" />
    <meta name="color-scheme" content="dark" />
    <title>%WEB_TITLE%</title>
    <link rel="icon" href="/icon.svg" type="image/svg+xml" />
    <link rel="apple-touch-icon" href="/icon-192.png" />
    <link rel="manifest" href="/manifest.json" />
    <style id="expo-reset">
      @font-face {
        font-family: Inter-400;
        src: url(/fonts/Inter-400.woff2);
        font-display: swap;
      }
      @font-face {
        font-family: Inter-600;
        src: url(/fonts/Inter-600.woff2);
        font-display: swap;
      }
      @font-face {
        font-family: Inter-700;
        src: url(/fonts/Inter-700.woff2);
        font-display: swap;
      }
      html,
      body,
      #root {
        height: 100%;
        background: #07111f;
      }
      body {
        margin: 0;
        overflow: hidden;
      }
      #root {
        display: flex;
      }
    </style>
  </head>
  <body>
    <noscript>Petri braucht JavaScript. Petri needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
