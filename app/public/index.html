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
        margin: 0;
        overflow: hidden;
        background: light-dark(#ffffff, #121212);
      }
      /* Shows while the script loads. The first screen then covers it. */
      body::before {
        content: 'Creative Network' / '';
        position: fixed;
        inset: 0;
        z-index: -1;
        display: grid;
        place-items: center;
        font:
          700 25px system-ui,
          sans-serif;
        color: light-dark(#4b164c, #dd88cf);
      }
      #root {
        display: flex;
      }
      /* React Native's defaults, for the elements that the kit draws itself. Any style overrides them. */
      :where(.box, .letters) {
        position: relative;
        box-sizing: border-box;
        border: 0 solid;
      }
      :where(.box) {
        display: flex;
        flex: 0 0 auto;
        flex-direction: column;
        align-content: flex-start;
        align-items: stretch;
        min-width: 0;
        min-height: 0;
      }
      :where(.letters) {
        white-space: pre-wrap;
        overflow-wrap: break-word;
      }
      :where(span.letters) {
        white-space: inherit;
      }
      :where(.picture) {
        width: 100%;
        height: 100%;
      }
      :where(button.box) {
        margin: 0;
        padding: 0;
        background: none;
        font: inherit;
        text-align: start;
        touch-action: manipulation;
        -webkit-touch-callout: none;
      }
      :where(button.box:not([aria-disabled])) {
        cursor: pointer;
      }
      button.box:not([aria-disabled]):active {
        opacity: 0.6;
      }
      /* The browser's own ring would trace a label that is wider than its tab. */
      [role='tab']:focus-visible {
        outline: 2px solid CanvasText;
        outline-offset: -2px;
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
