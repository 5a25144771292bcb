<!DOCTYPE html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content" />
    <meta name="color-scheme" content="light dark" />
    <meta name="theme-color" content="#F3F6F8" media="(prefers-color-scheme: light)" />
    <meta name="theme-color" content="#0D151B" media="(prefers-color-scheme: dark)" />
    <title>Asthma Diary</title>
    <link rel="icon" href="/icon.svg" type="image/svg+xml" />
    <link rel="manifest" href="/manifest.webmanifest" />
    <style>
      html, body, #root { height: 100%; }
      body { overflow: hidden; background: #f3f6f8; }
      #root { display: flex; }
      @media (prefers-color-scheme: dark) { body { background: #0d151b; } }
    </style>
  </head>
  <body>
    <noscript>This diary needs JavaScript. Dieses Tagebuch braucht JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
