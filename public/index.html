<!doctype html>
<html lang="%LANG_ISO_CODE%">
  <head>
    <meta charset="utf-8" />
    <!-- Has the browser refuse every request to another origin. The dev server needs eval. -->
    <meta
      http-equiv="Content-Security-Policy"
      content="default-src 'self' blob: data: 'unsafe-inline' 'unsafe-eval'"
    />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="theme-color" content="#382316" />
    <title>%WEB_TITLE%</title>
    <link rel="manifest" href="manifest.json" />
    <link rel="icon" href="icons/favicon.png" />
    <link rel="apple-touch-icon" href="icons/apple-touch-icon.png" />
    <style>
      html {
        background-color: #382316;
        -webkit-text-size-adjust: 100%;
      }
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
        /* A pull to refresh would stop the microphone or the click. */
        overscroll-behavior-y: none;
      }
      body {
        overflow: hidden;
      }
      #root {
        display: flex;
      }
      /* Quick taps must not zoom. Each scroll container resets this, so it is set everywhere. */
      * {
        touch-action: manipulation;
      }
      /* Until Tab is used (KeyboardNavigation.tsx), focus that the app moves shows no ring. */
      :focus-visible {
        outline: none;
      }
      /* White between black shows on any skin. A skin's own shadows are inline styles. */
      [data-keyboard-navigation] :focus-visible {
        outline: 2px solid #fff !important;
        outline-offset: 0;
        box-shadow:
          0 0 0 4px #000,
          inset 0 0 0 2px #000 !important;
      }
      noscript {
        display: block;
        padding: 24px;
        color: #f3e8ce;
        font-family: sans-serif;
      }
    </style>
    <script>
      // PageTheme.tsx stores the skin's colour, since the preferences load after the first paint.
      const pageColor = localStorage.getItem('tempo-detector.pageColor');
      if (pageColor) {
        document.documentElement.style.backgroundColor = pageColor;
        document.querySelector('meta[name="theme-color"]').content = pageColor;
      }
    </script>
  </head>
  <body>
    <noscript>Tempo Detector needs JavaScript. Turn it on and reload this page.</noscript>
    <div id="root"></div>
  </body>
</html>
