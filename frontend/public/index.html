<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="theme-color" content="#0F172A" />
    <title>%WEB_TITLE%</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      html {
        color-scheme: dark;
        background: #0f172a;
      }
      body {
        overflow: hidden;
      }
      #root {
        display: flex;
      }
      * {
        scrollbar-width: thin;
        /* The thread keeps its own place when messages are added above. */
        overflow-anchor: none;
      }
      :focus-visible {
        outline: 3px solid #38bdf8;
        outline-offset: 2px;
      }
      input:focus-visible,
      textarea:focus-visible {
        outline: none;
      }
      textarea {
        field-sizing: content;
      }
    </style>
  </head>
  <body>
    <noscript>Chart Analyzer needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
