<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="description" content="A crochet row and repeat counter that never loses your place." />
    <meta name="theme-color" content="#eff1f5" media="(prefers-color-scheme: light)" />
    <meta name="theme-color" content="#1e1e2e" media="(prefers-color-scheme: dark)" />
    <title>Hookrow</title>
    <link rel="manifest" href="/manifest.webmanifest" />
    <link rel="apple-touch-icon" href="/icons/apple-touch-icon.png" />
    <style>
      html {
        color-scheme: light dark;
        background: light-dark(#eff1f5, #1e1e2e);
        -webkit-tap-highlight-color: transparent;
      }
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
        overscroll-behavior: none;
      }
      #root {
        display: flex;
      }
      :focus-visible {
        outline: 2px solid light-dark(#7531ce, #cba6f7);
        outline-offset: 2px;
      }
      :is(input, textarea, select):focus-visible {
        outline-offset: -2px;
      }
      [aria-invalid='true']:focus-visible {
        outline-color: light-dark(#b00d30, #f38ba8);
        outline-width: 3px;
      }
      textarea {
        field-sizing: content;
      }
    </style>
  </head>
  <body>
    <noscript>Hookrow needs JavaScript to count.</noscript>
    <div id="root"></div>
  </body>
</html>
