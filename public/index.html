<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content" />
    <meta name="color-scheme" content="light dark" />
    <meta name="theme-color" content="#FFFEFE" media="(prefers-color-scheme: light)" />
    <meta name="theme-color" content="#000000" media="(prefers-color-scheme: dark)" />
    <meta name="format-detection" content="telephone=no" />
    <!-- A browser's translation would send the open vault's text to its maker. -->
    <meta name="google" content="notranslate" />
    <title>%WEB_TITLE%</title>
    <link rel="manifest" href="/manifest.webmanifest" />
    <link rel="apple-touch-icon" href="/icon.png" />
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        background: #fffefe;
        overflow: hidden;
      }
      #root {
        display: flex;
      }
      /* A screen or a sheet takes the focus only to hand it on. */
      [tabindex='-1'] {
        outline: none;
      }
      /* The stack takes a covered screen out of the page. Only hidden, it keeps its layout for the way back. */
      @supports (content-visibility: hidden) {
        [aria-hidden='true'][style*='display: none']:has([inert]) {
          content-visibility: hidden;
          display: flex !important;
        }
      }
      @media (prefers-color-scheme: dark) {
        body {
          background: #000;
        }
      }
    </style>
  </head>
  <body>
    <noscript>Household needs JavaScript, because your vault is decrypted in this browser.</noscript>
    <div id="root" translate="no"></div>
  </body>
</html>
