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
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
        background: light-dark(#ffffff, #121212);
      }
      #root {
        display: flex;
      }
      /* A flick stops at the next page. */
      * {
        scroll-snap-stop: always;
      }
    </style>
  </head>
  <body>
    <noscript>Creative Network needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
