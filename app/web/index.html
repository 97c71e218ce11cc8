<!doctype html>
<html lang="zh-Hant-TW">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="color-scheme" content="light dark" />
    <meta name="theme-color" content="#FFFFFF" media="(prefers-color-scheme: light)" />
    <meta name="theme-color" content="#191B1D" media="(prefers-color-scheme: dark)" />
    <title>電子發票 E-Invoice</title>
    <link rel="icon" href="/icon.svg" type="image/svg+xml" />
    <link rel="apple-touch-icon" href="/icon-192.png" />
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        margin: 0;
        overflow: hidden;
        background: #ffffff;
      }
      #root {
        display: flex;
        flex-direction: column;
      }
      :focus-visible {
        outline: 2px solid #0b57d0;
        outline-offset: -2px;
      }
      @media (prefers-color-scheme: dark) {
        body {
          background: #191b1d;
        }
        :focus-visible {
          outline-color: #8ab4f8;
        }
      }
      /* A spinner on a covered screen would keep the browser working at every frame. */
      [inert] * {
        animation: none !important;
      }
      /* The browser's own Print would put a proof on paper without recording it. */
      @media print {
        .pdf-view {
          visibility: hidden;
        }
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
    <noscript>請啟用 JavaScript。This app needs JavaScript.</noscript>
    <script type="module" src="/main.tsx"></script>
  </body>
</html>
