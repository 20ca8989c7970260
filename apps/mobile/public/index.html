<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="color-scheme" content="light dark" />
    <title>%WEB_TITLE%</title>
    <link rel="manifest" href="/manifest.webmanifest" />
    <link rel="apple-touch-icon" href="/icons/apple-touch-icon.png" />
    <style>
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
      }
      /* A spinner glows in place of turning. */
      @media (prefers-reduced-motion: reduce) {
        [role='progressbar'] > div {
          animation: glow 1s infinite alternate;
        }
      }
      @keyframes glow {
        to {
          opacity: 0.4;
        }
      }
    </style>
  </head>
  <body>
    <noscript>This app needs JavaScript. Esta aplicación necesita JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
